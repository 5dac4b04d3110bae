import type { QuietHours } from '../entities/settings';
import type { Instant, TimeOfDay, TimeRange } from '../entities/time';

function getMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Uses `Date` rather than moment because it runs for every reminder on every save. */
function getInstantOnDay(
  day: Date,
  dayOffset: number,
  time: TimeOfDay,
): Instant {
  return new Date(
    day.getFullYear(),
    day.getMonth(),
    day.getDate() + dayOffset,
    0,
    getMinuteOfDay(time),
  ).toISOString();
}

/** Returns the quiet window that contains `instant`. Equal `quietStart` and `quietEnd` give an empty window. */
export function findQuietWindow(
  instant: Instant,
  { quietStart, quietEnd }: QuietHours,
): TimeRange | undefined {
  const day = new Date(instant);
  const minuteOfDay = day.getHours() * 60 + day.getMinutes();
  const startDayOffset = minuteOfDay >= getMinuteOfDay(quietStart) ? 0 : -1;
  const endDayOffset =
    quietEnd < quietStart ? startDayOffset + 1 : startDayOffset;
  const endAt = getInstantOnDay(day, endDayOffset, quietEnd);
  return instant < endAt
    ? { startAt: getInstantOnDay(day, startDayOffset, quietStart), endAt }
    : undefined;
}
