import { useNavigation } from '@react-navigation/native';
import { useFormik, type FormikErrors } from 'formik';
import type Joi from 'joi';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { showNotice } from '../components/common/Notice';
import { convertForm, validateForm } from '../forms/validateForm';
import { commonMessages } from '../i18n/commonMessages';
import { useServices } from '../store/storeContext';
import { useDiscardGuard } from './useDiscardGuard';

interface EditorFormOptions<Values, Draft> {
  /** Read on the first render only. */
  initialValues: Values;
  /** Validates the form's values and converts them to the draft. */
  schema: Joi.ObjectSchema<Draft>;
  /** A rejection keeps the editor open with its values, and shows an error. */
  onSave: (draft: Draft) => Promise<unknown>;
  /** Leaves the editor; the default goes back. */
  onSaved?: (draft: Draft) => void;
  savedNotice?: string;
}

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface EditorStatus {
  isSaving: boolean;
  hasSaveError: boolean;
  /** Increases when validation rejects a submit. */
  rejectedSubmitCount: number;
  submitForm: () => Promise<void>;
}

export interface EditorForm<Values> extends EditorStatus {
  values: Values;
  errors: FormikErrors<Values>;
  /** Returns the props of the field component for `name`. */
  bindField<Name extends keyof Values & string>(
    name: Name,
  ): FieldBinding<Values[Name]>;
  /** Changes several fields in one event. */
  setFields(changes: Partial<Values>): void;
}

export function useEditorForm<Values extends object, Draft>({
  initialValues,
  schema,
  onSave,
  onSaved,
  savedNotice = commonMessages.saved,
}: EditorFormOptions<Values, Draft>): EditorForm<Values> {
  const navigation = useNavigation();
  const { logger } = useServices();
  const [firstValues] = useState(initialValues);
  const [savedDraft, setSavedDraft] = useState<Draft>();
  const [hasSaveError, setHasSaveError] = useState(false);
  const [rejectedSubmitCount, setRejectedSubmitCount] = useState(0);

  const formik = useFormik<Values>({
    initialValues: firstValues,
    validate: values => validateForm(schema, values),
    validateOnChange: rejectedSubmitCount > 0,
    async onSubmit(values) {
      const draft = convertForm(schema, values);
      await onSave(draft);
      setSavedDraft(draft);
    },
  });

  const isSaved = savedDraft !== undefined;
  useDiscardGuard(formik.dirty && !isSaved, formik.isSubmitting && !isSaved);

  // Leaving is an effect so that it runs after the render that disables the discard guard.
  const leaveEditor = useEffectEvent((draft: Draft) => {
    showNotice(savedNotice);
    if (onSaved) {
      onSaved(draft);
    } else {
      navigation.goBack();
    }
  });
  useEffect(() => {
    if (savedDraft !== undefined) {
      leaveEditor(savedDraft);
    }
  }, [savedDraft]);

  async function validateAndSave(): Promise<void> {
    setHasSaveError(false);
    if (Object.keys(await formik.validateForm()).length > 0) {
      setRejectedSubmitCount(count => count + 1);
      return;
    }
    try {
      await formik.submitForm();
    } catch (error) {
      logger.logError(error);
      setHasSaveError(true);
    }
  }

  // `isSubmitting` disables the button only after the next render.
  const isSubmittingRef = useRef(false);
  async function submitForm(): Promise<void> {
    if (!isSubmittingRef.current) {
      isSubmittingRef.current = true;
      await validateAndSave();
      isSubmittingRef.current = false;
    }
  }

  return {
    values: formik.values,
    errors: formik.errors,
    isSaving: formik.isSubmitting || isSaved,
    hasSaveError,
    rejectedSubmitCount,
    submitForm,
    setFields: changes =>
      formik.setValues(values => ({ ...values, ...changes })),
    bindField: name => ({
      value: formik.values[name],
      // Not `setFieldValue`, which deletes the key of an undefined value.
      onChange: value =>
        formik.setValues(values => ({ ...values, [name]: value })),
      error: formik.getFieldMeta(name).error,
    }),
  };
}
