import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import type { Client } from '../../../domain/entities/client';
import { clientMessages } from '../../i18n/clientMessages';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { CheckMark } from '../common/CheckMark';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { ClientAvatar } from './ClientAvatar';
import { NoShowChip } from './NoShowChip';

/** Below this window width per font scale, the no-show count goes beneath the name. */
const MIN_WIDTH_FOR_CHIP_COLUMN = 375;

interface ClientRowProps {
  client: Client;
  /** Each defined text starts a line beneath the name. */
  details: (string | undefined)[];
  /** Makes the row a radio option. */
  isSelected?: boolean;
  onPress: () => void;
}

export const ClientRow = ({
  client: { name, noShowCount },
  details,
  isSelected,
  onPress,
}: ClientRowProps): ReactNode => {
  const { width, fontScale } = useWindowDimensions();
  const hasChipColumn = width / fontScale >= MIN_WIDTH_FOR_CHIP_COLUMN;
  const isOption = isSelected !== undefined;
  const noShows =
    noShowCount > 0 && clientMessages.formatNoShowCount(noShowCount);

  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      label={[name, ...details, noShows].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      <ClientAvatar name={name} />
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {name}
        </AppText>
        {details.filter(Boolean).map((detail, index) => (
          <AppText
            key={index}
            variant="metadata"
            color="textSecondary"
            numberOfLines={2}
          >
            {detail}
          </AppText>
        ))}
        {!hasChipColumn && <NoShowChip count={noShowCount} />}
      </View>
      {hasChipColumn && <NoShowChip count={noShowCount} />}
      {isOption ? (
        <CheckMark isChecked={isSelected} />
      ) : (
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.cardGap,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 12,
  },
  texts: { flex: 1, gap: 2 },
});
