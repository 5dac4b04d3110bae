import PenTool from 'lucide-react-native/icons/pen-tool';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Role } from '../../../domain/entities/settings';
import { settingsMessages } from '../../i18n/settingsMessages';
import { colors } from '../../theme';
import { Card } from '../common/Card';
import { CardRow } from '../common/CardRow';
import { Icon } from '../common/Icon';

export const ROLE_ICONS = { client: Sparkles, artist: PenTool };

interface RoleCardProps {
  role: Role;
  isSelected: boolean;
  onSelect: () => void;
}

export const RoleCard = ({
  role,
  isSelected,
  onSelect,
}: RoleCardProps): ReactNode => (
  <Card
    tone={isSelected ? 'accent' : 'neutral'}
    hasPadding={false}
    style={isSelected && styles.selected}
  >
    <CardRow
      {...settingsMessages.roles[role]}
      leading={
        <View style={styles.badge}>
          <Icon icon={ROLE_ICONS[role]} />
        </View>
      }
      isSelected={isSelected}
      onPress={onSelect}
    />
  </Card>
);

const styles = StyleSheet.create({
  selected: { borderColor: colors.accent },
  badge: {
    padding: 11,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
  },
});
