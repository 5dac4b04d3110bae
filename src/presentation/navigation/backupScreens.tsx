import type { ReactNode } from 'react';
import { DeleteAllDataScreen } from '../screens/backup/DeleteAllDataScreen';
import { ExportBackupScreen } from '../screens/backup/ExportBackupScreen';
import { PrivacyScreen } from '../screens/backup/PrivacyScreen';
import { RestoreBackupScreen } from '../screens/backup/RestoreBackupScreen';
import { Stack, type ScreenOptions } from './stack';

export type BackupRoutes = {
  ExportBackup: undefined;
  /** `path` is a copy in the cache, which the screen deletes. */
  RestoreBackup: { path: string };
  DeleteAllData: undefined;
  Privacy: undefined;
};

export function renderBackupScreens({ modal }: ScreenOptions): ReactNode {
  return (
    <>
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Group screenOptions={modal}>
        <Stack.Screen name="ExportBackup" component={ExportBackupScreen} />
        <Stack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
        <Stack.Screen name="DeleteAllData" component={DeleteAllDataScreen} />
      </Stack.Group>
    </>
  );
}
