import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName, TextVariant } from '../../theme';
import { AppText } from '../common/AppText';

interface BulletListProps {
  items: readonly string[];
  variant?: TextVariant;
  bulletColor?: ColorName;
}

export const BulletList = ({
  items,
  variant,
  bulletColor = 'accent',
}: BulletListProps): ReactNode => (
  <View style={styles.list}>
    {items.map(item => (
      <View key={item} style={styles.item}>
        <AppText aria-hidden variant={variant} color={bulletColor}>
          •
        </AppText>
        <AppText variant={variant} style={styles.text}>
          {item}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: 6 },
  item: { flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
});
