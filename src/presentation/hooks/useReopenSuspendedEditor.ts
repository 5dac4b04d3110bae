import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppState } from '../store/storeContext';

/** Opens the editor that the previous process left suspended; `SuspendableEditor` restores its values. */
export function useReopenSuspendedEditor(): void {
  const navigation = useNavigation();
  const editor = useAppState(state => state.suspendedEditor);
  useEffect(() => {
    if (editor) {
      navigation.dispatch(
        CommonActions.navigate(editor.routeName, editor.routeParams),
      );
    }
  }, [editor, navigation]);
}
