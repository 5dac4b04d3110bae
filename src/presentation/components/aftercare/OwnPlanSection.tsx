import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { usePlanCommands } from '../../hooks/usePlanCommands';
import { usePlanOverview } from '../../hooks/usePlanOverview';
import { planMessages } from '../../i18n/planMessages';
import { RowGroup } from '../common/RowGroup';
import { ChecklistRow } from './ChecklistRow';
import { HealedPhotoRows } from './HealedPhotoRows';
import { InstructionsCard } from './InstructionsCard';
import { OverdueRow } from './OverdueRow';
import { PlanCard } from './PlanCard';
import { TodaySection } from './TodaySection';

interface OwnPlanSectionProps {
  planId: string;
}

export const OwnPlanSection = ({ planId }: OwnPlanSectionProps): ReactNode => {
  const overview = usePlanOverview(planId);
  const { openPlan, endPlan } = usePlanCommands(planId);
  if (!overview) {
    return null;
  }

  const { phase, piece } = overview;
  return (
    <>
      <PlanCard overview={overview} onPress={() => openPlan()} />
      {phase === 'finished' ? (
        <HealedPhotoRows piece={piece} />
      ) : (
        <InstructionsCard overview={overview} />
      )}
      {phase === 'running' && <TodaySection overview={overview} />}
      {phase === 'lastDayPassed' && (
        <RowGroup>
          <OverdueRow overview={overview} />
          <ChecklistRow
            icon={Archive}
            color="accent"
            text={planMessages.detail.end}
            onPress={endPlan}
          />
        </RowGroup>
      )}
    </>
  );
};
