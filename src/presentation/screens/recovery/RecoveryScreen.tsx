import { useState, type ReactNode } from 'react';
import { RestoreBackupButton } from '../../components/backup/RestoreBackupButton';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { PlainScreen } from '../../components/common/PlainScreen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useRunAction } from '../../hooks/useRunAction';
import { commonMessages } from '../../i18n/commonMessages';
import { recoveryMessages } from '../../i18n/recoveryMessages';
import { createLifecycleActions } from '../../store/lifecycleActions';
import { useActions } from '../../store/storeContext';

interface RecoveryScreenProps {
  cause: 'unreadable' | 'newerFormat';
}

export const RecoveryScreen = ({ cause }: RecoveryScreenProps): ReactNode => {
  const { launchApp, shareRawData } = useActions(createLifecycleActions);
  const runAction = useRunAction();
  const [isRetrying, setIsRetrying] = useState(false);

  const handleRetry = async (): Promise<void> => {
    setIsRetrying(true);
    await launchApp();
    setIsRetrying(false);
  };

  return (
    <PlainScreen>
      <ScrollContent>
        <EmptyState illustration="mountain" {...recoveryMessages[cause]}>
          <Button
            label={commonMessages.retry}
            isBusy={isRetrying}
            onPress={handleRetry}
          />
          <Button
            label={recoveryMessages.shareRawData}
            variant="secondary"
            onPress={() => runAction(shareRawData)}
          />
          <RestoreBackupButton />
        </EmptyState>
      </ScrollContent>
    </PlainScreen>
  );
};
