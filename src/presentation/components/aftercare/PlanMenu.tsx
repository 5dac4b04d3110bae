import type { ReactNode } from 'react';
import type { PlanOverview } from '../../../domain/aftercare/planOverview';
import { usePlanCommands } from '../../hooks/usePlanCommands';
import { RecordMenu } from '../common/RecordMenu';

interface PlanMenuProps {
  overview: PlanOverview;
}

export const PlanMenu = ({ overview }: PlanMenuProps): ReactNode => {
  const { editPlan, deletePlan } = usePlanCommands(overview.plan.id);
  return (
    <RecordMenu
      title={overview.piece.title}
      onEdit={editPlan}
      onDelete={deletePlan}
    />
  );
};
