import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TattooPiece } from '../../../domain/entities/gallery';
import { isHealed } from '../../../domain/gallery/pieceQueries';
import { useSessionDates } from '../../hooks/useSessionDates';
import { formatDate } from '../../i18n/dateFormats';
import { galleryMessages } from '../../i18n/galleryMessages';
import { joinDetails } from '../../i18n/textFormats';
import { useAppState } from '../../store/storeContext';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { StatusChip } from '../common/StatusChip';

interface PieceHeadingProps {
  piece: TattooPiece;
}

export const PieceHeading = ({ piece }: PieceHeadingProps): ReactNode => {
  const today = useAppState(state => state.today);
  const sessionDates = useSessionDates(piece.id);
  const latestDate = sessionDates.at(-1);
  const details = joinDetails(
    piece.placement,
    latestDate &&
      galleryMessages.detail.formatSessions(
        sessionDates.length,
        formatDate(latestDate, 'medium', today),
      ),
  );
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="screenTitle" style={styles.title}>
          {piece.title}
        </AppText>
        {isHealed(piece) && (
          <StatusChip label={galleryMessages.healed} color="success" />
        )}
      </View>
      {details !== '' && <AppText color="textSecondary">{details}</AppText>}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { gap: 4 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.cardGap,
    rowGap: 4,
  },
  title: { maxWidth: '100%' },
});
