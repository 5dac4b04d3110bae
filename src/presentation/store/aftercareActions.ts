import { TEMPLATES } from '../../data/content/templates';
import { deletePlans } from '../../domain/aftercare/deletePlans';
import type { DueStep } from '../../domain/aftercare/planDays';
import {
  archivePlan,
  editPlan,
  resumePlan,
  type PlanOptions,
} from '../../domain/aftercare/planRecords';
import { togglePreparationItem } from '../../domain/aftercare/preparation';
import { startPlan, type PlanDraft } from '../../domain/aftercare/startPlan';
import { saveDayNote, setStepsDoneAt } from '../../domain/aftercare/stepLogs';
import type { CalendarDate } from '../../domain/entities/time';
import type { AppStore } from './appStore';

interface AftercareActions {
  startPlan(id: string, draft: PlanDraft): Promise<void>;
  editPlan(id: string, options: PlanOptions): Promise<void>;
  archivePlan(id: string): Promise<void>;
  resumePlan(id: string): Promise<void>;
  deletePlan(id: string): Promise<void>;
  setStepsDone(
    planId: string,
    steps: readonly DueStep[],
    isDone: boolean,
  ): Promise<void>;
  saveDayNote(planId: string, date: CalendarDate, note?: string): Promise<void>;
  togglePreparationItem(appointmentId: string, key: string): Promise<void>;
}

export function createAftercareActions({
  commitUpdate,
}: AppStore): AftercareActions {
  return {
    startPlan: (id, draft) =>
      commitUpdate((data, now) => startPlan(data, TEMPLATES, id, draft, now)),
    editPlan: (id, options) =>
      commitUpdate(data => editPlan(data, TEMPLATES, id, options)),
    archivePlan: id => commitUpdate(data => archivePlan(data, id)),
    resumePlan: id =>
      commitUpdate((data, now) => resumePlan(data, TEMPLATES, id, now)),
    deletePlan: id =>
      commitUpdate(data => deletePlans(data, plan => plan.id === id)),
    setStepsDone: (planId, steps, isDone) =>
      commitUpdate((data, now) =>
        setStepsDoneAt(
          data,
          TEMPLATES,
          planId,
          steps,
          isDone ? now : undefined,
        ),
      ),
    saveDayNote: (planId, date, note) =>
      commitUpdate(data => saveDayNote(data, planId, date, note)),
    togglePreparationItem: (appointmentId, key) =>
      commitUpdate((data, now) =>
        togglePreparationItem(data, appointmentId, key, now),
      ),
  };
}
