import { StackActions, useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import type { OpenedArchive } from '../../../data/archive/openArchive';
import { hasRecords } from '../../../domain/backup/userRecords';
import { useBlockingTask } from '../../hooks/useBlockingTask';
import { useDialog } from '../../hooks/useDialog';
import { formatArchiveError } from '../../i18n/archiveErrorMessages';
import { backupMessages } from '../../i18n/backupMessages';
import type { AppState } from '../../store/appState';
import { createBackupActions } from '../../store/backupActions';
import { useActions, useAppState } from '../../store/storeContext';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { CardRow } from '../common/CardRow';
import { showNotice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScrollContent } from '../common/ScrollContent';
import { BackupSummary } from './BackupSummary';
import { TaskProgress } from './TaskProgress';

interface RestorePreviewProps {
  archive: OpenedArchive;
}

function selectHasStoredData({ loadStatus, data }: AppState): boolean {
  return loadStatus !== 'ready' || data.settings.onboarded || hasRecords(data);
}

export const RestorePreview = ({ archive }: RestorePreviewProps): ReactNode => {
  const messages = backupMessages.restore;
  const navigation = useNavigation();
  const { askConfirmation } = useDialog();
  const { restoreArchive } = useActions(createBackupActions);
  const hasStoredData = useAppState(selectHasStoredData);
  const [task, startTask] = useBlockingTask(() => {
    showNotice(messages.restored);
    navigation.dispatch(StackActions.popTo('Home', { screen: 'Appointments' }));
  });

  const handleRestore = async (): Promise<void> => {
    const isConfirmed =
      !hasStoredData ||
      (await askConfirmation({
        ...messages.confirmation,
        isDestructive: true,
      }));
    if (isConfirmed) {
      await startTask(options => restoreArchive(archive, options));
    }
  };

  if (task.status === 'running' || task.status === 'succeeded') {
    return <TaskProgress title={messages.restoring} progress={task.progress} />;
  }
  return (
    <>
      <ScrollContent>
        {task.status === 'failed' && (
          <Banner
            icon={CircleAlert}
            tone="error"
            title={messages.failed}
            message={`${formatArchiveError(task.error)} ${messages.unchanged}`}
          />
        )}
        <BackupSummary label={messages.summaryLabel} archive={archive} />
        <RowGroup>
          {hasStoredData && (
            <CardRow icon={RefreshCw} {...messages.replacement} />
          )}
          <CardRow icon={Bell} {...messages.reminders} />
        </RowGroup>
      </ScrollContent>
      <ScreenFooter>
        <Button label={messages.submit} onPress={handleRestore} />
      </ScreenFooter>
    </>
  );
};
