import {
  getLastDate,
  isDayDone,
  type PlanDay,
} from '../../domain/aftercare/planDays';
import {
  getPlanPhase,
  type PlanOverview,
  type ResolvedPlan,
} from '../../domain/aftercare/planOverview';
import { getStage } from '../../domain/aftercare/templateQueries';
import { getDayIndex } from '../../domain/common/dates';
import type { CalendarDate } from '../../domain/entities/time';
import { aftercareMessages } from './aftercareMessages';
import { formatDate, formatRelativeDay } from './dateFormats';

/** `1 of 3 done` or `All done` */
export function formatDayProgress(day: PlanDay): string {
  const doneCount = day.steps.filter(step => step.isDone).length;
  return isDayDone(day)
    ? aftercareMessages.allDone
    : aftercareMessages.formatDoneCount(doneCount, day.steps.length);
}

/** `Day 4`, `Starts later` or `Finished` */
export function formatPlanStatus(
  resolvedPlan: ResolvedPlan,
  today: CalendarDate,
): string {
  const phase = getPlanPhase(resolvedPlan, today);
  return phase === 'running'
    ? aftercareMessages.formatDay(
        getDayIndex(resolvedPlan.plan.startDate, today),
      )
    : aftercareMessages.statuses[phase];
}

/** `1 March to 29 March` */
export function formatPlanDates(
  { plan, template }: ResolvedPlan,
  today: CalendarDate,
): string {
  return aftercareMessages.formatDateRange(
    formatDate(plan.startDate, 'medium'),
    formatDate(getLastDate(plan.startDate, template), 'medium', today),
  );
}

/** Says what to expect today, or what to do next if the plan is not running. */
export function formatPlanGuidance(
  { plan, piece, template, phase, currentDay, isForClient }: PlanOverview,
  today: CalendarDate,
): string {
  const { guidance } = aftercareMessages;
  switch (phase) {
    case 'upcoming':
      return guidance.formatUpcoming(
        formatRelativeDay(plan.startDate, today),
        formatDate(plan.startDate, 'long', today),
      );
    case 'running':
      return getStage(template, currentDay.dayIndex).expectation;
    case 'finished':
      if (piece.healedAt !== undefined) {
        return guidance.healed;
      }
      return isForClient ? guidance.clientFinished : guidance.finished;
    default:
      return guidance[phase];
  }
}
