import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { EditorStatus } from '../../hooks/useEditorForm';
import {
  InvalidFieldsContext,
  useScrollToFirstError,
} from '../../hooks/useScrollToFirstError';
import { commonMessages } from '../../i18n/commonMessages';
import { Banner } from './Banner';
import { Button } from './Button';
import { FormContent } from './FormContent';
import { Screen } from './Screen';

interface EditorScreenProps {
  title: string;
  form: EditorStatus;
  submitLabel?: string;
  children: ReactNode;
}

export const EditorScreen = ({
  title,
  form,
  submitLabel = commonMessages.save,
  children,
}: EditorScreenProps): ReactNode => {
  const { scrollViewRef, contentRef, invalidFields } = useScrollToFirstError(
    form.rejectedSubmitCount,
  );
  const footer = (
    <>
      {form.hasSaveError && (
        <Banner
          icon={CircleAlert}
          tone="error"
          message={commonMessages.saveFailed}
        />
      )}
      <Button
        label={submitLabel}
        isBusy={form.isSaving}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <Screen title={title} variant="modal">
      <FormContent
        footer={footer}
        scrollViewRef={scrollViewRef}
        contentRef={contentRef}
      >
        <InvalidFieldsContext value={invalidFields}>
          {children}
        </InvalidFieldsContext>
      </FormContent>
    </Screen>
  );
};
