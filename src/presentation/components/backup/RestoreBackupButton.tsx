import type { ReactNode } from 'react';
import { usePickBackup } from '../../hooks/usePickBackup';
import { backupMessages } from '../../i18n/backupMessages';
import { Button } from '../common/Button';

export const RestoreBackupButton = (): ReactNode => {
  const { isPicking, pickBackup } = usePickBackup();
  return (
    <Button
      label={backupMessages.restore.open}
      variant="text"
      isBusy={isPicking}
      onPress={pickBackup}
    />
  );
};
