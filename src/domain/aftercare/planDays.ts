import { addDays } from '../common/dates';
import { createGroupLookup } from '../common/records';
import {
  DAY_NOTE_KEY,
  type AftercarePlan,
  type AftercareStepLog,
} from '../entities/aftercare';
import type { AftercareTemplate, CareStep } from '../entities/aftercareContent';
import type { CalendarDate } from '../entities/time';
import { getDaySteps, getLastDayIndex } from './templateQueries';

export interface DueStep extends CareStep {
  dueDate: CalendarDate;
  isDone: boolean;
}

export interface PlanDay {
  dayIndex: number;
  date: CalendarDate;
  steps: DueStep[];
  note?: string;
}

export const getPlanLogs = createGroupLookup<AftercareStepLog>(
  log => log.planId,
);

export function findLog(
  planLogs: readonly AftercareStepLog[],
  stepKey: string,
  dueDate: CalendarDate,
): AftercareStepLog | undefined {
  return planLogs.find(
    log => log.stepKey === stepKey && log.dueDate === dueDate,
  );
}

export function getLastDate(
  startDate: CalendarDate,
  template: AftercareTemplate,
): CalendarDate {
  return addDays(startDate, getLastDayIndex(template));
}

/** Combines the template with the stored checks and notes. */
export function getPlanDays(
  plan: AftercarePlan,
  template: AftercareTemplate,
  stepLogs: readonly AftercareStepLog[],
): PlanDay[] {
  const planLogs = getPlanLogs(stepLogs, plan.id);
  return Array.from(
    { length: getLastDayIndex(template) + 1 },
    (_, dayIndex) => {
      const date = addDays(plan.startDate, dayIndex);
      const steps = getDaySteps(template, dayIndex, plan.dressingDayCount).map(
        step => ({
          ...step,
          dueDate: date,
          isDone: findLog(planLogs, step.key, date)?.doneAt !== undefined,
        }),
      );
      const note = findLog(planLogs, DAY_NOTE_KEY, date)?.note;
      return { dayIndex, date, steps, note };
    },
  );
}

/** Returns the day of `date`, or the first or last day if `date` is outside the plan. */
export function getNearestDay(
  days: readonly PlanDay[],
  date: CalendarDate,
): PlanDay {
  return days.reduce((nearest, day) => (day.date <= date ? day : nearest));
}

export function isDayDone(day: PlanDay): boolean {
  return day.steps.every(step => step.isDone);
}

export function getOverdueSteps(
  days: readonly PlanDay[],
  today: CalendarDate,
): DueStep[] {
  return days
    .flatMap(day => day.steps)
    .filter(step => step.dueDate < today && !step.isDone);
}

/** Returns the checked fraction of all steps, from 0 to 1. */
export function getDoneRatio(days: readonly PlanDay[]): number {
  const steps = days.flatMap(day => day.steps);
  return steps.filter(step => step.isDone).length / steps.length;
}
