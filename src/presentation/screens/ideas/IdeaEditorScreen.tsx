import { useState, type ReactNode } from 'react';
import { createId } from '../../../domain/common/createId';
import { findById } from '../../../domain/common/records';
import { getDraftStatus } from '../../../domain/ideas/ideaRecords';
import { EditorScreen } from '../../components/common/EditorScreen';
import { TextField } from '../../components/common/TextField';
import { IdeaStatusField } from '../../components/ideas/IdeaStatusField';
import { PlacementField } from '../../components/ideas/PlacementField';
import { ReferencesField } from '../../components/ideas/ReferencesField';
import { SizeField } from '../../components/ideas/SizeField';
import { StyleField } from '../../components/ideas/StyleField';
import { SuspendableEditor } from '../../components/images/SuspendableEditor';
import { IDEA_SCHEMA, getIdeaValues } from '../../forms/ideaForm';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useIdeaReferences } from '../../hooks/useIdeaReferences';
import { ideaMessages } from '../../i18n/ideaMessages';
import type { ScreenProps } from '../../navigation/routes';
import { createIdeaActions } from '../../store/ideaActions';
import { useActions, useAppState } from '../../store/storeContext';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';

const messages = ideaMessages.editor;

export const IdeaEditorScreen = ({
  navigation,
  route,
}: ScreenProps<'IdeaEditor'>): ReactNode => {
  const isNew = route.params.ideaId === undefined;
  const [ideaId] = useState(() => route.params.ideaId ?? createId());
  const savedIdea = useAppState(state => findById(state.data.ideas, ideaId));
  const savedReferences = useIdeaReferences(ideaId);
  const { saveIdea } = useActions(createIdeaActions);

  const form = useEditorForm({
    initialValues: getIdeaValues(savedIdea, savedReferences),
    schema: IDEA_SCHEMA,
    onSave: draft => saveIdea(ideaId, draft),
    onSaved: () =>
      isNew
        ? navigation.replace('IdeaDetail', { ideaId })
        : navigation.goBack(),
  });
  const { values, bindField } = form;

  if (!isNew && !savedIdea) {
    return <MissingRecordScreen title={messages.editTitle} />;
  }
  return (
    <EditorScreen
      title={isNew ? messages.createTitle : messages.editTitle}
      form={form}
    >
      <TextField
        label={messages.title}
        placeholder={messages.titlePlaceholder}
        autoFocus={isNew}
        {...bindField('title')}
      />
      <SuspendableEditor form={form} images={values.references}>
        <ReferencesField {...bindField('references')} />
      </SuspendableEditor>
      <TextField
        label={messages.description}
        hint={messages.descriptionHint}
        multiline
        {...bindField('description')}
      />
      <PlacementField {...bindField('placement')} />
      <SizeField {...bindField('sizeCm')} />
      <StyleField {...bindField('style')} />
      <IdeaStatusField
        {...bindField('status')}
        value={getDraftStatus(values.status, savedIdea)}
      />
    </EditorScreen>
  );
};
