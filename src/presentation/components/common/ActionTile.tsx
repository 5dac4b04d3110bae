import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A secondary action for a `ButtonRow` on a detail screen. */
export const ActionTile = ({
  icon,
  label,
  onPress,
}: ActionTileProps): ReactNode => (
  <Card hasPadding={false} style={styles.card}>
    <Touchable label={label} onPress={() => onPress()} style={styles.tile}>
      <Icon icon={icon} />
      <AppText variant="tile" align="center">
        {label}
      </AppText>
    </Touchable>
  </Card>
);

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 3,
    paddingVertical: 12,
  },
});
