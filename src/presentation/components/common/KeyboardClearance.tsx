import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/** Ends a screen's body above the keyboard, because neither platform resizes the window. */
export const KeyboardClearance = ({
  children,
}: PropsWithChildren): ReactNode => (
  <KeyboardAvoidingView
    behavior="padding"
    automaticOffset
    style={styles.container}
  >
    {children}
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
  container: { flex: 1 },
});
