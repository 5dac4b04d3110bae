import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors } from '../../theme';

/** A black screen without a header, which also works outside the navigator. */
export const PlainScreen = ({ children }: PropsWithChildren): ReactNode => (
  <SafeAreaView style={styles.screen}>{children}</SafeAreaView>
);

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.navigationBackground },
});

export const plainScreenStyles = StyleSheet.create({
  footer: { borderTopWidth: 0, backgroundColor: colors.navigationBackground },
});
