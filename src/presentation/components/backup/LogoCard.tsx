import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Card } from '../common/Card';
import { Illustration } from '../common/Illustration';

/** An accent card with the app's logo beside the texts in `children`. */
export const LogoCard = ({ children }: PropsWithChildren): ReactNode => {
  const hasLargeText = useHasLargeText();
  return (
    <Card tone="accent" style={styles.card}>
      <View style={styles.texts}>{children}</View>
      {!hasLargeText && <Illustration name="logo" size={72} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 6 },
});
