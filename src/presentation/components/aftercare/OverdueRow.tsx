import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PlanOverview } from '../../../domain/aftercare/planOverview';
import { usePlanCommands } from '../../hooks/usePlanCommands';
import { aftercareMessages } from '../../i18n/aftercareMessages';
import { Button } from '../common/Button';
import { ChecklistRow } from './ChecklistRow';

interface OverdueRowProps {
  overview: PlanOverview;
}

/** Opens the plan at its earliest overdue day. */
export const OverdueRow = ({ overview }: OverdueRowProps): ReactNode => {
  const { plan, overdueSteps } = overview;
  const { openPlan, setStepsDone } = usePlanCommands(plan.id);
  return (
    <ChecklistRow
      icon={ClockAlert}
      text={aftercareMessages.formatOverdueCount(overdueSteps.length)}
      onPress={() => openPlan(overdueSteps[0]?.dueDate)}
      trailing={
        <Button
          label={aftercareMessages.checkAll}
          variant="text"
          style={styles.button}
          onPress={() => setStepsDone(overdueSteps, true)}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  button: { maxWidth: '45%' },
});
