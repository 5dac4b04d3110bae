import {
  writeSuspendedEditor,
  type SuspendedEditor,
} from '../../data/storage/suspendedEditor';
import type { AppStore } from './appStore';

interface SuspendedEditorActions {
  /** Keeps `editor` in storage until `task` settles. A failed write does not prevent the task. */
  runSuspended<Result>(
    editor: SuspendedEditor,
    task: () => Promise<Result>,
  ): Promise<Result>;
  /** Returns the editor that the previous process left suspended, and clears it. */
  takeSuspendedEditor(): SuspendedEditor | undefined;
}

export function createSuspendedEditorActions({
  state,
  services: { keyValueStore, logger },
}: AppStore): SuspendedEditorActions {
  function storeEditor(editor: SuspendedEditor | undefined): Promise<void> {
    return writeSuspendedEditor(keyValueStore, editor).catch(logger.logError);
  }

  return {
    async runSuspended(editor, task) {
      await storeEditor(editor);
      return task().finally(() => storeEditor(undefined));
    },

    takeSuspendedEditor() {
      const { suspendedEditor } = state.getState();
      if (suspendedEditor) {
        state.setState({ suspendedEditor: undefined });
        void storeEditor(undefined);
      }
      return suspendedEditor;
    },
  };
}
