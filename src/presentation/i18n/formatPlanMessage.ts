import { getStepSpans } from '../../domain/aftercare/templateQueries';
import { addDays } from '../../domain/common/dates';
import type { AftercarePlan } from '../../domain/entities/aftercare';
import type {
  AftercareTemplate,
  DaySpan,
} from '../../domain/entities/aftercareContent';
import type { Settings } from '../../domain/entities/settings';
import type { CalendarDate } from '../../domain/entities/time';
import { aftercareMessages } from './aftercareMessages';
import { formatDate } from './dateFormats';

/** Summarises the article on infection for a client who does not have the app. */
const WARNING_SIGNS =
  'Warning signs: see a doctor straight away for pus, fever or chills, or if redness, heat or pain increase or spread. Call emergency services if hot, swollen, painful skin comes with a fever above 38 °C, a fast pulse, confusion or faintness.';

interface PlanMessageInput {
  plan: AftercarePlan;
  template: AftercareTemplate;
  clientName?: string;
  settings: Pick<Settings, 'displayName' | 'aftercareInstructions'>;
}

/** States dates, because the client has no app that counts the days. */
function formatDaySpan(
  startDate: CalendarDate,
  { dayFrom, dayTo }: DaySpan,
): string {
  const firstDate = formatDate(addDays(startDate, dayFrom), 'medium');
  const lastDate = formatDate(addDays(startDate, dayTo), 'medium');
  return dayFrom === dayTo
    ? firstDate
    : aftercareMessages.formatDateRange(firstDate, lastDate);
}

function formatBulletList(heading: string, items: string[]): string {
  return [heading, ...items.map(item => `• ${item}`)].join('\n');
}

/** The artist's own instructions come before the template's steps. Day notes are never included. */
export function formatPlanMessage({
  plan,
  template,
  clientName,
  settings,
}: PlanMessageInput): string {
  const { startDate, dressingDayCount } = plan;
  const steps = getStepSpans(template, dressingDayCount).map(
    step => `${step.text} (${formatDaySpan(startDate, step)})`,
  );
  const avoidItems = new Set(
    template.stages.flatMap(stage => stage.avoidItems),
  );
  const paragraphs = [
    clientName && `Hi ${clientName},`,
    settings.aftercareInstructions,
    plan.artistInstructions,
    dressingDayCount &&
      `The film comes off on ${formatDate(
        addDays(startDate, dressingDayCount),
        'long',
      )}.`,
    formatBulletList(
      'A suggested daily routine. Where I told you otherwise, follow that:',
      steps,
    ),
    formatBulletList('Until it has healed, avoid:', [...avoidItems]),
    WARNING_SIGNS,
    settings.displayName,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
