import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlanOverview } from '../../../domain/aftercare/planOverview';
import { getStage } from '../../../domain/aftercare/templateQueries';
import { useClient } from '../../hooks/useClient';
import { aftercareMessages } from '../../i18n/aftercareMessages';
import { formatPlanGuidance, formatPlanStatus } from '../../i18n/planFormats';
import { joinDetails } from '../../i18n/textFormats';
import { useAppState } from '../../store/storeContext';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { Touchable } from '../common/Touchable';
import { PieceCover } from '../gallery/PieceCover';

interface PlanCardProps {
  overview: PlanOverview;
  onPress?: () => void;
}

export const PlanCard = ({ overview, onPress }: PlanCardProps): ReactNode => {
  const { piece, template, phase, currentDay } = overview;
  const today = useAppState(state => state.today);
  const client = useClient(piece.clientId);
  const status = joinDetails(
    formatPlanStatus(overview, today),
    phase === 'running' && getStage(template, currentDay.dayIndex).title,
  );

  const summary = (
    <>
      <PieceCover pieceId={piece.id} size={60} />
      <View style={styles.texts}>
        <AppText variant="sectionLabel" color="accent">
          {status}
        </AppText>
        <AppText variant="headline" numberOfLines={2}>
          {piece.title}
        </AppText>
        {client && (
          <AppText variant="metadata" color="textSecondary" numberOfLines={1}>
            {client.name}
          </AppText>
        )}
      </View>
    </>
  );

  return (
    <Card
      tone={phase === 'archived' ? 'neutral' : 'accent'}
      style={styles.card}
    >
      {onPress ? (
        <Touchable
          label={`${piece.title}, ${status}`}
          onPress={onPress}
          style={styles.summary}
        >
          {summary}
          <Icon icon={ChevronRight} color="textSecondary" size={18} />
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      <ProgressBar
        label={aftercareMessages.progress}
        progress={overview.progress}
      />
      <AppText variant="metadata" color="textSecondary">
        {formatPlanGuidance(overview, today)}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.cardGap },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap },
  texts: { flex: 1, gap: 2 },
});
