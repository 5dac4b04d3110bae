import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { commonMessages } from '../i18n/commonMessages';
import { useDialog } from './useDialog';

/** Asks before the screen closes while `hasUnsavedEdits` is true. It cannot close during `isSaving`. */
export function useDiscardGuard(
  hasUnsavedEdits: boolean,
  isSaving: boolean = false,
): void {
  const navigation = useNavigation();
  const { askConfirmation } = useDialog();
  usePreventRemove(hasUnsavedEdits || isSaving, async ({ data }) => {
    if (
      !isSaving &&
      (await askConfirmation({
        ...commonMessages.discard,
        isDestructive: true,
      }))
    ) {
      navigation.dispatch(data.action);
    }
  });
}
