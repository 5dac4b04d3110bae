import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { isExportSuggested } from '../../../domain/backup/exportStatus';
import { useRunAction } from '../../hooks/useRunAction';
import { backupMessages } from '../../i18n/backupMessages';
import { formatDate } from '../../i18n/dateFormats';
import { createSettingsActions } from '../../store/settingsActions';
import { useActions, useAppState, useServices } from '../../store/storeContext';
import { Banner } from '../common/Banner';

export const ExportSuggestionBanner = (): ReactNode => {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { updateSettings } = useActions(createSettingsActions);
  const runAction = useRunAction();
  const today = useAppState(state => state.today);
  const isSuggested = useAppState(({ data, now }) =>
    isExportSuggested(data, now),
  );
  const changedAt = useAppState(
    state => state.data.settings.firstUnexportedChangeAt,
  );
  if (!isSuggested || !changedAt) {
    return null;
  }

  const { title, formatMessage } = backupMessages.suggestion;
  return (
    <Banner
      icon={Archive}
      title={title}
      message={formatMessage(formatDate(changedAt, 'medium', today))}
      action={{
        label: backupMessages.export.title,
        onPress: () => navigation.navigate('ExportBackup'),
      }}
      onDismiss={() =>
        runAction(() =>
          updateSettings({ exportSuggestionDismissedAt: clock.getNow() }),
        )
      }
    />
  );
};
