import type { ReactNode } from 'react';
import { toggleValue } from '../../../domain/common/toggleValue';
import type { Appointment } from '../../../domain/entities/appointment';
import type { Instant } from '../../../domain/entities/time';
import { getRemindersConfiguredAt } from '../../../domain/reminders/remindersConfiguredAt';
import type { FieldBinding } from '../../hooks/useEditorForm';
import { useReminderSummary } from '../../hooks/useReminderSummary';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import { reminderMessages } from '../../i18n/reminderMessages';
import { selectAreRemindersOff } from '../../store/appState';
import { useAppState } from '../../store/storeContext';
import { Field } from '../common/Field';
import { FieldMessage } from '../common/FieldMessage';
import { OffsetChips } from './OffsetChips';

interface ReminderFieldProps extends FieldBinding<number[]> {
  startAt: Instant;
  savedAppointment?: Appointment;
}

export const ReminderField = ({
  value,
  onChange,
  startAt,
  savedAppointment,
}: ReminderFieldProps): ReactNode => {
  const now = useAppState(state => state.now);
  const areRemindersOff = useAppState(selectAreRemindersOff);
  const draft = { startAt, reminderOffsetsMin: value };
  const { description } = useReminderSummary({
    ...draft,
    remindersConfiguredAt: getRemindersConfiguredAt(
      savedAppointment,
      draft,
      now,
    ),
  });

  return (
    <Field label={appointmentMessages.editor.reminders} hint={description}>
      <OffsetChips
        offsetsMin={value}
        onToggle={offsetMin => onChange(toggleValue(value, offsetMin))}
      />
      {areRemindersOff && (
        <FieldMessage tone="warning" text={reminderMessages.notificationsOff} />
      )}
    </Field>
  );
};
