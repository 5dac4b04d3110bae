import { useState, type ReactNode } from 'react';
import { hasClientWithName } from '../../../domain/clients/searchClients';
import { createId } from '../../../domain/common/createId';
import { EditorScreen } from '../../components/common/EditorScreen';
import { TextField } from '../../components/common/TextField';
import { CLIENT_SCHEMA, getClientValues } from '../../forms/clientForm';
import { useClient } from '../../hooks/useClient';
import { useEditorForm } from '../../hooks/useEditorForm';
import { createPickerResultAction } from '../../hooks/usePickerResult';
import { clientMessages } from '../../i18n/clientMessages';
import type { ScreenProps } from '../../navigation/routes';
import { createClientActions } from '../../store/clientActions';
import { useActions, useAppState } from '../../store/storeContext';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';

export const ClientEditorScreen = ({
  navigation,
  route,
}: ScreenProps<'ClientEditor'>): ReactNode => {
  const { initialName, callerRouteName } = route.params;
  const clients = useAppState(state => state.data.clients);
  const savedClient = useClient(route.params.clientId);
  const [clientId] = useState(() => savedClient?.id ?? createId());
  const { saveClient } = useActions(createClientActions);
  const messages = clientMessages.editor;

  const handleSaved = (): void => {
    if (callerRouteName !== undefined) {
      navigation.dispatch(
        createPickerResultAction(callerRouteName, 'client', clientId),
      );
    } else if (savedClient) {
      navigation.goBack();
    } else {
      navigation.replace('ClientDetail', { clientId });
    }
  };

  const form = useEditorForm({
    initialValues: getClientValues(savedClient ?? { name: initialName }),
    schema: CLIENT_SCHEMA,
    onSave: draft => saveClient(clientId, draft),
    onSaved: handleSaved,
  });
  const isDuplicateName = hasClientWithName(
    clients,
    form.values.name,
    clientId,
  );

  if (route.params.clientId !== undefined && !savedClient) {
    return <MissingRecordScreen title={messages.editTitle} />;
  }
  return (
    <EditorScreen
      title={savedClient ? messages.editTitle : messages.createTitle}
      form={form}
    >
      <TextField
        label={messages.name}
        placeholder={messages.namePlaceholder}
        hint={isDuplicateName ? messages.duplicateName : undefined}
        autoFocus={!savedClient}
        autoCapitalize="words"
        autoCorrect={false}
        {...form.bindField('name')}
      />
      <TextField
        label={messages.contactNote}
        placeholder={messages.contactNotePlaceholder}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.bindField('contactNote')}
      />
      <TextField
        label={messages.notes}
        placeholder={messages.notesPlaceholder}
        hint={messages.notesHint}
        multiline
        {...form.bindField('notes')}
      />
    </EditorScreen>
  );
};
