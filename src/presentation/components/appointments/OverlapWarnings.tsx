import type { ReactNode } from 'react';
import { DURATION_SCHEMA } from '../../../data/schemas/durationSchema';
import { findOverlaps } from '../../../domain/appointments/appointmentQueries';
import type { Instant } from '../../../domain/entities/time';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import { formatTimeSlot } from '../../i18n/dateFormats';
import { useAppState } from '../../store/storeContext';
import { FieldMessage } from '../common/FieldMessage';

interface OverlapWarningsProps {
  startAt: Instant;
  durationText: string;
  excludedId: string;
}

export const OverlapWarnings = ({
  startAt,
  durationText,
  excludedId,
}: OverlapWarningsProps): ReactNode => {
  const appointments = useAppState(state => state.data.appointments);
  const locale = useAppState(state => state.locale);
  const duration = DURATION_SCHEMA.validate(durationText);
  if (duration.error) {
    return null;
  }
  return findOverlaps(
    appointments,
    { startAt, durationMin: duration.value },
    excludedId,
  ).map(other => (
    <FieldMessage
      key={other.id}
      tone="warning"
      text={appointmentMessages.editor.formatOverlap(
        other.title,
        formatTimeSlot(other, locale),
      )}
    />
  ));
};
