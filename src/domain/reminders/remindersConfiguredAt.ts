import type { Appointment } from '../entities/appointment';
import type { Instant } from '../entities/time';

function hasSameOffsets(first: number[], second: number[]): boolean {
  return (
    first.length === second.length &&
    first.every(offsetMin => second.includes(offsetMin))
  );
}

/** Returns the `remindersConfiguredAt` that saving `draft` over `previous` at `now` stores. */
export function getRemindersConfiguredAt(
  previous: Appointment | undefined,
  draft: Pick<Appointment, 'startAt' | 'reminderOffsetsMin'>,
  now: Instant,
): Instant {
  const isUnchanged =
    previous?.startAt === draft.startAt &&
    hasSameOffsets(draft.reminderOffsetsMin, previous.reminderOffsetsMin);
  return isUnchanged ? previous.remindersConfiguredAt : now;
}
