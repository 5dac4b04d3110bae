import type { StoredImage } from '../../domain/entities/image';
import type { KeyValueStore } from '../../domain/services/keyValueStore';

/** Holds an array of at most one editor, so that emptying it like a collection is valid. */
const SUSPENDED_EDITORS_KEY = 'suspendedEditors';

/** An editor's unsaved state, stored while the camera is open because Android may then end the process. */
export interface SuspendedEditor {
  routeName: string;
  routeParams?: object;
  /** Entries rather than an object, because JSON drops the key of an undefined value. */
  valueEntries: [string, unknown][];
  images: readonly StoredImage[];
}

export async function readSuspendedEditor(
  keyValueStore: KeyValueStore,
): Promise<SuspendedEditor | undefined> {
  const entries = await keyValueStore.getMany([SUSPENDED_EDITORS_KEY]);
  return JSON.parse(entries[SUSPENDED_EDITORS_KEY] ?? '[]')[0];
}

/** An undefined `editor` clears the stored one. */
export function writeSuspendedEditor(
  keyValueStore: KeyValueStore,
  editor: SuspendedEditor | undefined,
): Promise<void> {
  return keyValueStore.setMany({
    [SUSPENDED_EDITORS_KEY]: JSON.stringify(editor ? [editor] : []),
  });
}
