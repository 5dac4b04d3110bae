import { useState, type ReactNode } from 'react';
import { DURATION_SCHEMA } from '../../../data/schemas/durationSchema';
import type { FieldBinding } from '../../hooks/useEditorForm';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import { formatDuration } from '../../i18n/dateFormats';
import { Field } from '../common/Field';
import { OptionChips } from '../common/OptionChips';
import { TextField } from '../common/TextField';

const messages = appointmentMessages.editor;

const CUSTOM_VALUE = 'custom';
const PRESET_OPTIONS = [60, 120, 180, 360].map(durationMin => ({
  value: String(durationMin),
  label: formatDuration(durationMin),
}));
const DURATION_OPTIONS = [
  ...PRESET_OPTIONS,
  { value: CUSTOM_VALUE, label: messages.otherDuration },
];

export const DurationField = (binding: FieldBinding<string>): ReactNode => {
  const [isCustom, setIsCustom] = useState(
    !PRESET_OPTIONS.some(option => option.value === binding.value),
  );
  const duration = DURATION_SCHEMA.validate(binding.value);

  const handleSelect = (value: string): void => {
    setIsCustom(value === CUSTOM_VALUE);
    if (value !== CUSTOM_VALUE) {
      binding.onChange(value);
    }
  };

  return (
    <>
      <Field label={messages.duration}>
        <OptionChips
          options={DURATION_OPTIONS}
          selectedValues={[isCustom ? CUSTOM_VALUE : binding.value]}
          onPress={handleSelect}
        />
      </Field>
      {isCustom && (
        <TextField
          label={messages.durationMinutes}
          hint={
            duration.error
              ? messages.durationInvalid
              : formatDuration(duration.value)
          }
          inputMode="numeric"
          {...binding}
        />
      )}
    </>
  );
};
