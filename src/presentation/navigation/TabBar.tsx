import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Droplets from 'lucide-react-native/icons/droplets';
import Images from 'lucide-react-native/icons/images';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { commonMessages } from '../i18n/commonMessages';
import { colors, sizes } from '../theme';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Appointments: CalendarDays,
  Clients: Users,
  Ideas: PenTool,
  Aftercare: Droplets,
  Gallery: Images,
  Settings,
};

/** iOS has no accessibility trait for `tab`. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Tab widths follow their labels, so that six tabs fit at 320 points. */
export const TabBar = ({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode => (
  <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
    {state.routes.map((route, index) => {
      const name = route.name as keyof TabParamList;
      const isSelected = index === state.index;
      const color = isSelected ? 'accent' : 'textSecondary';

      const handlePress = (): void => {
        navigation.emit({
          type: 'tabPress',
          target: route.key,
          canPreventDefault: true,
        });
        navigation.navigate(name);
      };

      return (
        <Touchable
          key={route.key}
          role={TAB_ROLE}
          accessibilityShowsLargeContentViewer
          accessibilityLargeContentTitle={commonMessages.tabs[name]}
          label={commonMessages.tabs[name]}
          aria-selected={isSelected}
          onPress={handlePress}
          style={styles.tab}
        >
          <Icon icon={TAB_ICONS[name]} color={color} size={sizes.headerIcon} />
          <AppText variant="tabLabel" color={color} allowFontScaling={false}>
            {commonMessages.tabs[name]}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 3,
    backgroundColor: colors.navigationBackground,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 4, paddingVertical: 10 },
});
