import type { ReactNode } from 'react';
import { OFFERED_TEMPLATES } from '../../../data/content/templates';
import { getLastDate } from '../../../domain/aftercare/planDays';
import type { PlanDraft } from '../../../domain/aftercare/startPlan';
import { getLastDayIndex } from '../../../domain/aftercare/templateQueries';
import { getById } from '../../../domain/common/records';
import type { EditorForm } from '../../hooks/useEditorForm';
import { formatDate } from '../../i18n/dateFormats';
import { planMessages } from '../../i18n/planMessages';
import { CardRow } from '../common/CardRow';
import { DateButton } from '../common/DateButton';
import { Field } from '../common/Field';
import { RowGroup } from '../common/RowGroup';

interface PlanScheduleFieldsProps {
  form: EditorForm<PlanDraft>;
}

export const PlanScheduleFields = ({
  form,
}: PlanScheduleFieldsProps): ReactNode => {
  const { templateId, startDate } = form.values;
  const lastDate = getLastDate(
    startDate,
    getById(OFFERED_TEMPLATES, templateId),
  );
  const messages = planMessages.editor;

  return (
    <>
      <Field label={messages.template}>
        <RowGroup>
          {OFFERED_TEMPLATES.map(template => (
            <CardRow
              key={template.id}
              title={template.title}
              subtitle={messages.formatTemplateSummary(
                getLastDayIndex(template),
              )}
              isSelected={template.id === templateId}
              onPress={() => form.setFields({ templateId: template.id })}
            />
          ))}
        </RowGroup>
      </Field>
      <Field
        label={messages.startDate}
        hint={messages.formatStartHint(formatDate(lastDate, 'medium'))}
      >
        <DateButton
          label={messages.startDate}
          {...form.bindField('startDate')}
        />
      </Field>
    </>
  );
};
