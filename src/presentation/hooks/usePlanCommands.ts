import { useNavigation } from '@react-navigation/native';
import type { DueStep } from '../../domain/aftercare/planDays';
import type { CalendarDate } from '../../domain/entities/time';
import { planMessages } from '../i18n/planMessages';
import { createAftercareActions } from '../store/aftercareActions';
import { useActions } from '../store/storeContext';
import { useDialog } from './useDialog';
import { useRunAction } from './useRunAction';

interface PlanCommands {
  setStepsDone(steps: readonly DueStep[], isDone: boolean): void;
  /** Opens the plan at `date`, or at today. */
  openPlan(date?: CalendarDate): void;
  editPlan(): void;
  editNote(date: CalendarDate): void;
  sendInstructions(): void;
  endPlan(): void;
  resumePlan(): void;
  deletePlan(): void;
}

/** The actions on one plan, with their confirmations and notices. */
export function usePlanCommands(planId: string): PlanCommands {
  const navigation = useNavigation();
  const actions = useActions(createAftercareActions);
  const { askConfirmation } = useDialog();
  const runAction = useRunAction();
  const { detail, endConfirmation, deleteConfirmation } = planMessages;

  return {
    setStepsDone: (steps, isDone) =>
      runAction(() => actions.setStepsDone(planId, steps, isDone)),
    openPlan: date => navigation.navigate('PlanDetail', { planId, date }),
    editPlan: () => navigation.navigate('PlanEditor', { planId }),
    editNote: date => navigation.navigate('DayNote', { planId, date }),
    sendInstructions: () => navigation.navigate('PlanMessage', { planId }),

    async endPlan() {
      if (await askConfirmation(endConfirmation)) {
        await runAction(() => actions.archivePlan(planId), {
          success: detail.ended,
        });
      }
    },

    resumePlan: () =>
      runAction(() => actions.resumePlan(planId), { success: detail.resumed }),

    async deletePlan() {
      if (
        await askConfirmation({ ...deleteConfirmation, isDestructive: true })
      ) {
        await runAction(() => actions.deletePlan(planId), {
          success: detail.deleted,
        });
      }
    },
  };
}
