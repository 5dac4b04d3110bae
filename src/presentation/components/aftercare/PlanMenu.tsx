import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { PlanOverview } from '../../../domain/aftercare/planOverview';
import { usePlanCommands } from '../../hooks/usePlanCommands';
import { commonMessages } from '../../i18n/commonMessages';
import { MenuButton } from '../common/MenuButton';

interface PlanMenuProps {
  overview: PlanOverview;
}

export const PlanMenu = ({ overview }: PlanMenuProps): ReactNode => {
  const { editPlan, deletePlan } = usePlanCommands(overview.plan.id);
  return (
    <MenuButton
      title={overview.piece.title}
      items={[
        { icon: Pencil, title: commonMessages.edit, onPress: editPlan },
        {
          icon: Trash,
          title: commonMessages.delete,
          isDestructive: true,
          onPress: deletePlan,
        },
      ]}
    />
  );
};
