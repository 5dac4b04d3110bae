import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePickBackup } from '../../hooks/usePickBackup';
import { backupMessages } from '../../i18n/backupMessages';
import { commonMessages } from '../../i18n/commonMessages';
import { colors } from '../../theme';
import { CardRow } from '../common/CardRow';
import { RowGroup } from '../common/RowGroup';
import { ExportBackupRow } from './ExportBackupRow';

export const BackupRows = (): ReactNode => {
  const navigation = useNavigation();
  const { isPicking, pickBackup } = usePickBackup();
  const { restore, deletion } = backupMessages;
  return (
    <RowGroup>
      <ExportBackupRow />
      <CardRow
        icon={ArchiveRestore}
        title={restore.title}
        subtitle={restore.subtitle}
        hasChevron={!isPicking}
        trailing={
          isPicking && (
            <ActivityIndicator
              aria-label={commonMessages.loading}
              color={colors.accent}
            />
          )
        }
        onPress={pickBackup}
      />
      <CardRow
        icon={Trash}
        title={deletion.title}
        subtitle={deletion.subtitle}
        isDestructive
        onPress={() => navigation.navigate('DeleteAllData')}
      />
    </RowGroup>
  );
};
