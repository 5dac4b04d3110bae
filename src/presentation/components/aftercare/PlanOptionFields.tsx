import type { ReactNode } from 'react';
import type { PlanOptions } from '../../../domain/aftercare/planRecords';
import type { EditorForm } from '../../hooks/useEditorForm';
import { usePlanReminderWarning } from '../../hooks/usePlanReminderWarning';
import { planMessages } from '../../i18n/planMessages';
import { Field } from '../common/Field';
import { FieldMessage } from '../common/FieldMessage';
import { TextField } from '../common/TextField';
import { TimeButton } from '../common/TimeButton';
import { DressingField } from './DressingField';

interface PlanOptionFieldsProps {
  form: Pick<EditorForm<PlanOptions>, 'values' | 'errors' | 'setFields'>;
  isForClient: boolean;
}

export const PlanOptionFields = ({
  form,
  isForClient,
}: PlanOptionFieldsProps): ReactNode => {
  const { values, errors, setFields } = form;
  const reminderWarning = usePlanReminderWarning(values.reminderTime);
  const messages = planMessages.editor[isForClient ? 'client' : 'own'];

  return (
    <>
      <Field label={messages.reminder} hint={messages.reminderHint}>
        <TimeButton
          label={messages.reminder}
          value={values.reminderTime}
          onChange={reminderTime => setFields({ reminderTime })}
        />
        {reminderWarning !== undefined && (
          <FieldMessage tone="warning" text={reminderWarning} />
        )}
      </Field>
      <DressingField
        hint={messages.dressingHint}
        value={values.dressingDayCount}
        onChange={dressingDayCount => setFields({ dressingDayCount })}
      />
      <TextField
        {...messages.instructions}
        multiline
        value={values.artistInstructions ?? ''}
        error={errors.artistInstructions}
        onChange={artistInstructions => setFields({ artistInstructions })}
      />
    </>
  );
};
