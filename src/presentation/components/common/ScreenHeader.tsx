import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonMessages } from '../../i18n/commonMessages';
import { colors, sizes } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  /** A `tab` has a large title, a `detail` a back button, and a `modal` a close button. */
  variant?: 'tab' | 'detail' | 'modal';
  headerActions?: ReactNode;
}

export const ScreenHeader = ({
  title,
  variant = 'detail',
  headerActions,
}: ScreenHeaderProps): ReactNode => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = variant === 'tab';
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        {variant === 'detail' && (
          <IconButton
            icon={ChevronLeft}
            label={commonMessages.back}
            onPress={navigation.goBack}
          />
        )}
        {variant === 'modal' && (
          <IconButton
            icon={X}
            label={commonMessages.close}
            onPress={navigation.goBack}
          />
        )}
        <AppText
          role="heading"
          variant={isTab ? 'screenTitle' : 'headerTitle'}
          align={isTab ? undefined : 'center'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[styles.title, isTab && styles.tabTitle]}
        >
          {title}
        </AppText>
        <View style={styles.actions}>{headerActions}</View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { backgroundColor: colors.navigationBackground },
  row: { flexDirection: 'row', alignItems: 'center', padding: 8 },
  // With a line height, `adjustsFontSizeToFit` can shrink the text to 4 points on iOS.
  title: { flex: 1, lineHeight: undefined },
  tabTitle: { paddingLeft: 12 },
  actions: {
    flexDirection: 'row',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
