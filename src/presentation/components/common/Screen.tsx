import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  footer?: ReactNode;
  children?: ReactNode;
}

export const Screen = ({
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactNode => {
  const insets = useSafeAreaInsets();
  const paddingBottom = headerProps.variant === 'tab' ? 0 : insets.bottom;
  return (
    <View
      style={[
        styles.screen,
        { paddingBottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <ScreenHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
});
