import type { ReactNode } from 'react';
import { EditorScreen } from '../../components/common/EditorScreen';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { TextField } from '../../components/common/TextField';
import { DAY_NOTE_SCHEMA } from '../../forms/planForm';
import { useEditorForm } from '../../hooks/useEditorForm';
import { usePlanOverview } from '../../hooks/usePlanOverview';
import { formatDate } from '../../i18n/dateFormats';
import { planMessages } from '../../i18n/planMessages';
import type { ScreenProps } from '../../navigation/routes';
import { createAftercareActions } from '../../store/aftercareActions';
import { useActions } from '../../store/storeContext';

export const DayNoteScreen = ({ route }: ScreenProps<'DayNote'>): ReactNode => {
  const { planId, date } = route.params;
  const day = usePlanOverview(planId)?.days.find(
    planDay => planDay.date === date,
  );
  const { saveDayNote } = useActions(createAftercareActions);
  const form = useEditorForm({
    initialValues: { note: day?.note ?? '' },
    schema: DAY_NOTE_SCHEMA,
    onSave: ({ note }) => saveDayNote(planId, date, note),
  });
  if (!day) {
    return <MissingRecordScreen title={planMessages.detail.note} />;
  }

  const messages = planMessages.note;
  return (
    <EditorScreen title={messages.formatTitle(day.dayIndex)} form={form}>
      <TextField
        label={planMessages.detail.note}
        placeholder={messages.placeholder}
        hint={messages.formatHint(formatDate(date, 'long'))}
        autoFocus
        multiline
        {...form.bindField('note')}
      />
    </EditorScreen>
  );
};
