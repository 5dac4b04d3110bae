import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { backupMessages } from '../i18n/backupMessages';
import { useServices } from '../store/storeContext';
import { useRunAction } from './useRunAction';

interface BackupPicker {
  /** Stays true while the picked file is copied, which takes a while for a large backup. */
  isPicking: boolean;
  /** Opens the restore screen for the file that the user picks. */
  pickBackup: () => Promise<void>;
}

export function usePickBackup(): BackupPicker {
  const navigation = useNavigation();
  const { documentPicker } = useServices();
  const runAction = useRunAction();
  const [isPicking, setIsPicking] = useState(false);

  async function openPickedFile(): Promise<void> {
    const path = await documentPicker.pickDocument();
    if (path) {
      navigation.navigate('RestoreBackup', { path });
    }
  }

  async function pickBackup(): Promise<void> {
    if (!isPicking) {
      setIsPicking(true);
      await runAction(openPickedFile, {
        failure: backupMessages.restore.pickFailed,
      });
      setIsPicking(false);
    }
  }

  return { isPicking, pickBackup };
}
