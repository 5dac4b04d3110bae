import type { ReactNode } from 'react';
import { IDEA_STATUSES, type IdeaStatus } from '../../../domain/entities/idea';
import type { FieldBinding } from '../../hooks/useEditorForm';
import { ideaMessages } from '../../i18n/ideaMessages';
import { Field } from '../common/Field';
import { OptionChips } from '../common/OptionChips';

const STATUS_OPTIONS = IDEA_STATUSES.map(status => ({
  value: status,
  label: ideaMessages.statuses[status],
}));

export const IdeaStatusField = ({
  value,
  onChange,
}: FieldBinding<IdeaStatus>): ReactNode => (
  <Field
    label={ideaMessages.editor.status}
    hint={ideaMessages.statusHints[value]}
  >
    <OptionChips
      options={STATUS_OPTIONS}
      selectedValues={[value]}
      onPress={onChange}
    />
  </Field>
);
