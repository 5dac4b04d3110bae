import type { ReactNode } from 'react';
import { usePlanCommands } from '../../hooks/usePlanCommands';
import { usePlanOverview } from '../../hooks/usePlanOverview';
import { RowGroup } from '../common/RowGroup';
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
  const { openPlan } = usePlanCommands(planId);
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
        </RowGroup>
      )}
    </>
  );
};
