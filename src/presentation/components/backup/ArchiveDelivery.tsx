import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import type { WrittenArchive } from '../../../data/archive/writeArchive';
import { useArchiveDelivery } from '../../hooks/useArchiveDelivery';
import { backupMessages } from '../../i18n/backupMessages';
import { commonMessages } from '../../i18n/commonMessages';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { CardRow } from '../common/CardRow';
import { EmptyState } from '../common/EmptyState';
import { RowGroup } from '../common/RowGroup';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScrollContent } from '../common/ScrollContent';
import { BackupSummary } from './BackupSummary';

interface ArchiveDeliveryProps {
  archive: WrittenArchive;
}

export const ArchiveDelivery = ({
  archive,
}: ArchiveDeliveryProps): ReactNode => {
  const navigation = useNavigation();
  const { activeMethod, isDelivered, deliverArchive } =
    useArchiveDelivery(archive);
  const messages = backupMessages.export;

  if (isDelivered) {
    return (
      <ScrollContent>
        <EmptyState illustration="fern" {...messages.delivered}>
          <Button label={commonMessages.done} onPress={navigation.goBack} />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <>
      <ScrollContent>
        <BackupSummary label={messages.summaryLabel} archive={archive} />
        <RowGroup>
          <CardRow icon={HardDrive} {...messages.storageAdvice} />
          <CardRow icon={LockKeyholeOpen} {...messages.privacyAdvice} />
        </RowGroup>
      </ScrollContent>
      <ScreenFooter>
        <ButtonRow>
          <Button
            label={messages.share}
            variant="secondary"
            icon={Share}
            isBusy={activeMethod === 'share'}
            onPress={() => deliverArchive('share')}
          />
          <Button
            label={messages.save}
            icon={Download}
            isBusy={activeMethod === 'save'}
            onPress={() => deliverArchive('save')}
          />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
};
