import { useEffect, type ReactNode } from 'react';
import type { WrittenArchive } from '../../../data/archive/writeArchive';
import { ArchiveDelivery } from '../../components/backup/ArchiveDelivery';
import { TaskProgress } from '../../components/backup/TaskProgress';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useLongTask } from '../../hooks/useLongTask';
import { formatArchiveError } from '../../i18n/archiveErrorMessages';
import { backupMessages } from '../../i18n/backupMessages';
import { commonMessages } from '../../i18n/commonMessages';
import { createBackupActions } from '../../store/backupActions';
import { useActions } from '../../store/storeContext';

export const ExportBackupScreen = (): ReactNode => {
  const { writeArchive } = useActions(createBackupActions);
  const [task, startTask] = useLongTask<WrittenArchive>();
  const messages = backupMessages.export;

  useEffect(() => {
    void startTask(writeArchive);
  }, [startTask, writeArchive]);

  return (
    <Screen title={messages.title} variant="modal">
      {task.status === 'running' && (
        <TaskProgress title={messages.preparing} progress={task.progress} />
      )}
      {task.status === 'succeeded' && <ArchiveDelivery archive={task.result} />}
      {task.status === 'failed' && (
        <ScrollContent>
          <EmptyState
            illustration="mountain"
            title={messages.failed}
            message={formatArchiveError(task.error)}
          >
            <Button
              label={commonMessages.retry}
              onPress={() => startTask(writeArchive)}
            />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
};
