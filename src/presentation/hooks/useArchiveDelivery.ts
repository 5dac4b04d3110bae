import { useEffect, useRef, useState } from 'react';
import type { WrittenArchive } from '../../data/archive/writeArchive';
import { backupMessages } from '../i18n/backupMessages';
import { createBackupActions } from '../store/backupActions';
import { useActions } from '../store/storeContext';
import { useDialog } from './useDialog';
import { useDiscardGuard } from './useDiscardGuard';
import { useRunAction } from './useRunAction';

type DeliveryMethod = 'save' | 'share';

interface ArchiveDelivery {
  activeMethod?: DeliveryMethod;
  isDelivered: boolean;
  deliverArchive: (method: DeliveryMethod) => Promise<void>;
}

/** Saves or shares `archive`, records the export, and deletes the cached file on unmount. */
export function useArchiveDelivery(archive: WrittenArchive): ArchiveDelivery {
  const actions = useActions(createBackupActions);
  const runAction = useRunAction();
  const { askConfirmation } = useDialog();
  const [activeMethod, setActiveMethod] = useState<DeliveryMethod>();
  const [isDelivered, setIsDelivered] = useState(false);
  const isSharedRef = useRef(false);
  const messages = backupMessages.export;
  useDiscardGuard(false, activeMethod === 'save');

  useEffect(
    () => () => {
      // The app that receives a shared file may still be reading it.
      if (!isSharedRef.current) {
        void actions.deleteCachedCopy(archive.directory);
      }
    },
    [actions, archive],
  );

  /** The share sheet does not report whether the file was sent, so the user is asked. */
  async function shareArchive(): Promise<boolean> {
    isSharedRef.current = true;
    await actions.shareArchive(archive);
    return askConfirmation(messages.shareQuestion);
  }

  async function deliverArchive(method: DeliveryMethod): Promise<void> {
    if (activeMethod) {
      return;
    }
    setActiveMethod(method);
    await runAction(
      async () => {
        const isStored = await (method === 'save'
          ? actions.saveArchive(archive)
          : shareArchive());
        if (isStored) {
          await runAction(() => actions.markExported(archive), {
            failure: messages.dateNotSaved,
          });
          setIsDelivered(true);
        }
      },
      { failure: messages.deliveryFailed },
    );
    setActiveMethod(undefined);
  }

  return { activeMethod, isDelivered, deliverArchive };
}
