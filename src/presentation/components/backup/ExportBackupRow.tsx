import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { backupMessages } from '../../i18n/backupMessages';
import { formatDateWithYear } from '../../i18n/dateFormats';
import { useAppState } from '../../store/storeContext';
import { CardRow } from '../common/CardRow';

export const ExportBackupRow = (): ReactNode => {
  const navigation = useNavigation();
  const lastExportedAt = useAppState(
    state => state.data.settings.lastExportedAt,
  );
  const { formatLastExport, neverExported } = backupMessages;
  return (
    <CardRow
      icon={Archive}
      title={backupMessages.export.title}
      subtitle={
        lastExportedAt
          ? formatLastExport(formatDateWithYear(lastExportedAt, 'medium'))
          : neverExported
      }
      onPress={() => navigation.navigate('ExportBackup')}
    />
  );
};
