import { combineDateAndTime, getLocalDate } from '../common/dates';
import { getById } from '../common/records';
import type { AftercarePlan } from '../entities/aftercare';
import type { AftercareTemplate } from '../entities/aftercareContent';
import type { AppData } from '../entities/appData';
import type { PlannedReminder } from '../entities/reminder';
import type { QuietHours } from '../entities/settings';
import type { CalendarDate, Instant, TimeOfDay } from '../entities/time';
import { findQuietWindow } from '../reminders/quietHours';
import { getLastDate, getPlanDays, isDayDone } from './planDays';
import {
  getPlansEndingFrom,
  isClientPlan,
  sortLatestFirst,
} from './planQueries';

/** A `reminderTime` in quiet hours becomes `quietEnd` on the same `date`, when that day's steps are still due. */
export function calculateFireAt(
  date: CalendarDate,
  reminderTime: TimeOfDay,
  quietHours: QuietHours,
): Instant {
  const fireAt = combineDateAndTime(date, reminderTime);
  return findQuietWindow(fireAt, quietHours)
    ? combineDateAndTime(date, quietHours.quietEnd)
    : fireAt;
}

/** Keeps the first reminder of each `fireAt`. */
function mergeReminders(reminders: PlannedReminder[]): PlannedReminder[] {
  const fireTimes = reminders.map(reminder => reminder.fireAt);
  return reminders.filter(
    ({ fireAt }, index) => fireTimes.indexOf(fireAt) === index,
  );
}

export function getAftercareReminders(
  data: AppData,
  templates: readonly AftercareTemplate[],
  now: Instant,
): PlannedReminder[] {
  const activePlans = sortLatestFirst(data.plans).filter(
    plan => plan.state === 'active',
  );
  const plans = getPlansEndingFrom(activePlans, templates, getLocalDate(now));
  const createReminder = (
    plan: AftercarePlan,
    date: CalendarDate,
  ): PlannedReminder => ({
    kind: 'aftercare',
    targetId: plan.id,
    fireAt: calculateFireAt(date, plan.reminderTime, data.settings),
  });

  const dailyReminders = plans
    .filter(plan => !isClientPlan(plan, data.pieces))
    .flatMap(plan =>
      getPlanDays(plan, getById(templates, plan.templateId), data.stepLogs)
        .filter(day => !isDayDone(day))
        .map(day => createReminder(plan, day.date)),
    );
  const checkInReminders = plans
    .filter(plan => isClientPlan(plan, data.pieces))
    .map(plan =>
      createReminder(
        plan,
        getLastDate(plan.startDate, getById(templates, plan.templateId)),
      ),
    );
  return [...mergeReminders(dailyReminders), ...checkInReminders].filter(
    reminder => reminder.fireAt > now,
  );
}
