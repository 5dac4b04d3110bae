import type { Appointment } from '../../domain/entities/appointment';
import type { MessageKind } from '../../domain/entities/message';
import type { Settings } from '../../domain/entities/settings';
import type { DeviceLocale } from '../../domain/services/device';
import { formatDateWithYear, formatTimeSlot } from './dateFormats';

const TEMPLATES = {
  reminder: {
    opening: 'Just a reminder of your session:',
    closing: 'Please reply to confirm, or let me know if you can’t make it.',
    hasFooter: true,
  },
  booking: {
    opening: 'Your session is booked:',
    closing: 'See you then. Let me know if anything changes.',
    hasFooter: true,
  },
  reschedule: {
    opening: 'Your session has moved to a new time:',
    closing: 'Please reply to confirm that this works for you.',
    hasFooter: true,
  },
  cancellation: {
    opening: 'This session is cancelled:',
    closing: 'Let me know if you’d like to find a new date.',
    hasFooter: false,
  },
};

interface SessionMessageInput {
  kind: MessageKind;
  appointment: Pick<
    Appointment,
    'title' | 'startAt' | 'durationMin' | 'location'
  >;
  clientName?: string;
  settings: Pick<Settings, 'displayName' | 'messageFooterText'>;
  locale: DeviceLocale;
}

/** States the absolute date, because the client can read the message on a later day. */
export function formatSessionMessage({
  kind,
  appointment,
  clientName,
  settings,
  locale,
}: SessionMessageInput): string {
  const { opening, closing, hasFooter } = TEMPLATES[kind];
  const date = formatDateWithYear(appointment.startAt, 'long');
  const detailLines = [
    appointment.title,
    `${date}, ${formatTimeSlot(appointment, locale)}`,
    appointment.location,
  ];
  const paragraphs = [
    clientName === undefined ? 'Hi,' : `Hi ${clientName},`,
    opening,
    detailLines.filter(Boolean).join('\n'),
    closing,
    hasFooter && settings.messageFooterText,
    settings.displayName,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
