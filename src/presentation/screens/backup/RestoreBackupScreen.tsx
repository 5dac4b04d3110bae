import { useEffect, type ReactNode } from 'react';
import type { OpenedArchive } from '../../../data/archive/openArchive';
import { RestorePreview } from '../../components/backup/RestorePreview';
import { TaskProgress } from '../../components/backup/TaskProgress';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useLongTask } from '../../hooks/useLongTask';
import { usePickBackup } from '../../hooks/usePickBackup';
import { formatArchiveError } from '../../i18n/archiveErrorMessages';
import { backupMessages } from '../../i18n/backupMessages';
import type { ScreenProps } from '../../navigation/routes';
import { createBackupActions } from '../../store/backupActions';
import { useActions } from '../../store/storeContext';

export const RestoreBackupScreen = ({
  route,
}: ScreenProps<'RestoreBackup'>): ReactNode => {
  const { path } = route.params;
  const { openArchive, deleteCachedCopy } = useActions(createBackupActions);
  const [task, startTask] = useLongTask<OpenedArchive>();
  const { isPicking, pickBackup } = usePickBackup();
  const messages = backupMessages.restore;

  useEffect(() => {
    void startTask(options => openArchive(path, options));
    return () => {
      void deleteCachedCopy(path);
    };
  }, [deleteCachedCopy, openArchive, path, startTask]);

  return (
    <Screen title={messages.title} variant="modal">
      {task.status === 'running' && (
        <TaskProgress title={messages.checking} progress={task.progress} />
      )}
      {task.status === 'succeeded' && <RestorePreview archive={task.result} />}
      {task.status === 'failed' && (
        <ScrollContent>
          <EmptyState
            illustration="mountain"
            title={messages.refused}
            message={`${formatArchiveError(task.error)} ${messages.unchanged}`}
          >
            <Button
              label={messages.chooseAnother}
              isBusy={isPicking}
              onPress={pickBackup}
            />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
};
