import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import {
  getPlanPhase,
  type PlanPhase,
} from '../../../domain/aftercare/planOverview';
import { useClient } from '../../hooks/useClient';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useResolvedPlan } from '../../hooks/usePlanOverview';
import { formatDate } from '../../i18n/dateFormats';
import { formatPlanDates, formatPlanStatus } from '../../i18n/planFormats';
import { joinDetails } from '../../i18n/textFormats';
import { useAppState } from '../../store/storeContext';
import { CardRow } from '../common/CardRow';
import { StatusChip, type ChipColor } from '../common/StatusChip';
import { PieceCover } from '../gallery/PieceCover';

const PHASE_COLORS: Record<PlanPhase, ChipColor> = {
  upcoming: 'info',
  running: 'accent',
  lastDayPassed: 'accent',
  finished: 'success',
  archived: 'textSecondary',
};

interface PlanRowProps {
  planId: string;
  /** False where the surrounding screen already names the client. */
  hasClientName?: boolean;
}

export const PlanRow = memo(
  ({ planId, hasClientName = true }: PlanRowProps): ReactNode => {
    const navigation = useNavigation();
    const resolvedPlan = useResolvedPlan(planId);
    const client = useClient(resolvedPlan?.piece.clientId);
    const today = useAppState(state => state.today);
    const hasLargeText = useHasLargeText();
    if (!resolvedPlan) {
      return null;
    }

    const { plan, piece } = resolvedPlan;
    const phase = getPlanPhase(resolvedPlan, today);
    const status = formatPlanStatus(resolvedPlan, today);
    const pieceSummary =
      phase === 'running'
        ? piece.title
        : `${piece.title}\n${formatDate(plan.startDate, 'medium', today)}`;
    const [title, subtitle] =
      client && hasClientName
        ? [client.name, pieceSummary]
        : [piece.title, formatPlanDates(resolvedPlan, today)];
    return (
      <CardRow
        leading={<PieceCover pieceId={piece.id} size={40} />}
        title={title}
        titleLineCount={2}
        subtitle={joinDetails(hasLargeText && status, subtitle)}
        subtitleLineCount={3}
        label={[title, subtitle, status].join(', ')}
        trailing={
          !hasLargeText && (
            <StatusChip label={status} color={PHASE_COLORS[phase]} />
          )
        }
        hasChevron={false}
        onPress={() => navigation.navigate('PlanDetail', { planId })}
      />
    );
  },
);
