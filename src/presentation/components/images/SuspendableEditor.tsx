import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { StoredImage } from '../../../domain/entities/image';
import { useDraftImageCleanup } from '../../hooks/useDraftImageCleanup';
import type { EditorForm } from '../../hooks/useEditorForm';
import { EnclosingEditorContext } from '../../hooks/usePickImages';
import { imageMessages } from '../../i18n/imageMessages';
import { useActions } from '../../store/storeContext';
import { createSuspendedEditorActions } from '../../store/suspendedEditorActions';
import { showNotice } from '../common/Notice';

interface SuspendableEditorProps<Values> {
  form: EditorForm<Values>;
  /** The images among the form's values. */
  images: readonly StoredImage[];
  children: ReactNode;
}

/** Lets `form` survive the end of the process while one of `children` has the camera open. */
export const SuspendableEditor = <Values extends object>({
  form,
  images,
  children,
}: SuspendableEditorProps<Values>): ReactNode => {
  const route = useRoute();
  const { takeSuspendedEditor } = useActions(createSuspendedEditorActions);
  const trackImages = useDraftImageCleanup();

  const restoreValues = useEffectEvent(() => {
    const suspended = takeSuspendedEditor();
    if (suspended) {
      const entries = suspended.valueEntries.map(([name, value]) => [
        name,
        value ?? undefined,
      ]);
      form.setFields(Object.fromEntries(entries));
      trackImages(suspended.images);
      showNotice(imageMessages.editorRestored, 'info');
    }
  });
  useEffect(() => restoreValues(), []);

  const editor = {
    routeName: route.name,
    routeParams: route.params,
    valueEntries: Object.entries(form.values),
    images,
  };
  return (
    <EnclosingEditorContext value={editor}>{children}</EnclosingEditorContext>
  );
};
