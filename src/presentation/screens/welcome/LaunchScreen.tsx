import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../components/common/Illustration';
import { commonMessages } from '../../i18n/commonMessages';
import { colors } from '../../theme';

/** Continues the native launch screen until the data has loaded. */
export const LaunchScreen = (): ReactNode => (
  <View
    accessible
    role="progressbar"
    aria-label={commonMessages.loading}
    style={styles.screen}
  >
    <Illustration name="logo" size={120} />
  </View>
);

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.navigationBackground,
  },
});
