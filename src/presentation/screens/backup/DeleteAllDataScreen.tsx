import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { ExportBackupRow } from '../../components/backup/ExportBackupRow';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { FormContent } from '../../components/common/FormContent';
import { showNotice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { TextField } from '../../components/common/TextField';
import { useBlockingTask } from '../../hooks/useBlockingTask';
import { backupMessages } from '../../i18n/backupMessages';
import type { ScreenProps } from '../../navigation/routes';
import { createBackupActions } from '../../store/backupActions';
import { useActions } from '../../store/storeContext';

export const DeleteAllDataScreen = ({
  navigation,
}: ScreenProps<'DeleteAllData'>): ReactNode => {
  const messages = backupMessages.deletion;
  const { deleteAllData } = useActions(createBackupActions);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isConfirmed = text.trim() === messages.confirmationWord;
  const [task, startTask] = useBlockingTask(() => {
    showNotice(messages.deleted);
    navigation.popToTop();
  });

  const handleSubmit = (): void => {
    setIsSubmitted(true);
    if (isConfirmed) {
      void startTask(deleteAllData);
    }
  };

  const footer = (
    <>
      {task.status === 'failed' && (
        <Banner icon={CircleAlert} tone="error" message={messages.failed} />
      )}
      <Button
        label={messages.submit}
        variant="destructive"
        isBusy={task.status === 'running' || task.status === 'succeeded'}
        onPress={handleSubmit}
      />
    </>
  );

  return (
    <Screen title={messages.title} variant="modal">
      <FormContent footer={footer}>
        <Banner icon={TriangleAlert} tone="error" {...messages.warning} />
        <TextField
          label={messages.confirmationLabel}
          autoCapitalize="characters"
          autoCorrect={false}
          value={text}
          error={
            isSubmitted && !isConfirmed ? messages.confirmationError : undefined
          }
          onChange={setText}
        />
        <RowGroup>
          <ExportBackupRow />
        </RowGroup>
      </FormContent>
    </Screen>
  );
};
