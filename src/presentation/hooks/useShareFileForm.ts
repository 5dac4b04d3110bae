import { useFormik } from 'formik';
import Joi from 'joi';
import { NAME_SCHEMA } from '../../data/schemas/textSchemas';
import { validateForm } from '../forms/validateForm';
import { appointmentFileMessages } from '../i18n/appointmentFileMessages';
import { createAppointmentFileActions } from '../store/appointmentFileActions';
import { createSettingsActions } from '../store/settingsActions';
import { useActions, useAppState } from '../store/storeContext';
import { useDiscardGuard } from './useDiscardGuard';
import type { EditorStatus, FieldBinding } from './useEditorForm';
import { useRunAction } from './useRunAction';

const messages = appointmentFileMessages.share;

const SENDER_SCHEMA = Joi.object({
  name: NAME_SCHEMA.required().messages({
    'any.required': messages.nameRequired,
  }),
});

interface ShareFileForm extends EditorStatus {
  nameField: FieldBinding<string>;
}

/**
 * Saves the sender's name and opens the share sheet. Unlike `useEditorForm`, it stays on the
 * screen and reports no success, because the sheet does not say whether anything was sent.
 */
export function useShareFileForm(appointmentId: string): ShareFileForm {
  const savedName = useAppState(state => state.data.settings.displayName ?? '');
  const { updateSettings } = useActions(createSettingsActions);
  const { shareAppointmentFile } = useActions(createAppointmentFileActions);
  const runAction = useRunAction();

  async function shareFile(displayName: string): Promise<void> {
    if (displayName !== savedName) {
      await updateSettings({ displayName });
    }
    await shareAppointmentFile(appointmentId);
  }

  const formik = useFormik({
    initialValues: { name: savedName },
    validate: values => validateForm(SENDER_SCHEMA, values),
    onSubmit: ({ name }) =>
      runAction(() => shareFile(name.trim()), { failure: messages.failed }),
  });
  useDiscardGuard(formik.values.name.trim() !== savedName);

  return {
    isSaving: formik.isSubmitting,
    hasSaveError: false,
    rejectedSubmitCount: formik.isValid ? 0 : formik.submitCount,
    submitForm: formik.submitForm,
    nameField: {
      value: formik.values.name,
      onChange: name => formik.setValues({ name }),
      error: formik.errors.name,
    },
  };
}
