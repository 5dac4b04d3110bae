import Joi from 'joi';
import type { ReactNode } from 'react';
import { EditorScreen } from '../../components/common/EditorScreen';
import { TextField } from '../../components/common/TextField';
import { TEXT_SETTINGS } from '../../forms/textSettings';
import { useEditorForm } from '../../hooks/useEditorForm';
import { settingsMessages } from '../../i18n/settingsMessages';
import type { ScreenProps } from '../../navigation/routes';
import { createSettingsActions } from '../../store/settingsActions';
import { useActions, useAppState } from '../../store/storeContext';

export const TextSettingScreen = ({
  route,
}: ScreenProps<'TextSetting'>): ReactNode => {
  const { name } = route.params;
  const { schema, isMultiline } = TEXT_SETTINGS[name];
  const messages = settingsMessages.texts[name];
  const savedText = useAppState(state => state.data.settings[name]);
  const { updateSettings } = useActions(createSettingsActions);

  const form = useEditorForm({
    initialValues: { text: savedText ?? '' },
    schema: Joi.object<{ text?: string }>({ text: schema }),
    onSave: ({ text }) => updateSettings({ [name]: text }),
  });

  return (
    <EditorScreen title={messages.label} form={form}>
      <TextField
        {...messages}
        autoFocus
        multiline={isMultiline}
        {...form.bindField('text')}
      />
    </EditorScreen>
  );
};
