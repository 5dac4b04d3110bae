import { createContext, useContext } from 'react';
import type { SuspendedEditor } from '../../data/storage/suspendedEditor';
import type { ImagePicker, PickResult } from '../../domain/services/images';
import { useActions, useServices } from '../store/storeContext';
import { createSuspendedEditorActions } from '../store/suspendedEditorActions';

export const EnclosingEditorContext = createContext<
  SuspendedEditor | undefined
>(undefined);

/** Opens a picker. While the camera is open, the enclosing editor's values are kept in storage. */
export function usePickImages(): ImagePicker['pickImages'] {
  const { imagePicker } = useServices();
  const { runSuspended } = useActions(createSuspendedEditorActions);
  const editor = useContext(EnclosingEditorContext);

  return (source, selectionLimit) => {
    const openPicker = (): Promise<PickResult> =>
      imagePicker.pickImages(source, selectionLimit);
    return editor && source === 'camera'
      ? runSuspended(editor, openPicker)
      : openPicker();
  };
}
