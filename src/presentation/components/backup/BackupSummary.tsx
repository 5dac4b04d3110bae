import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import type { BackupArchive } from '../../../data/archive/archiveFormat';
import type { AppData } from '../../../domain/entities/appData';
import { backupMessages, formatFileSize } from '../../i18n/backupMessages';
import { formatDateWithYear, formatTime } from '../../i18n/dateFormats';
import { joinDetails, formatInteger } from '../../i18n/textFormats';
import { useAppState } from '../../store/storeContext';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { RowGroup } from '../common/RowGroup';
import { StatisticRow, type Statistic } from '../common/StatisticRow';
import { LogoCard } from './LogoCard';

const STATISTICS_PER_ROW = 3;

interface BackupSummaryProps {
  label: string;
  archive: BackupArchive;
}

function getStatistics(data: AppData): Statistic[] {
  const labels = backupMessages.statistics;
  const hasClients = data.settings.role === 'artist' || data.clients.length > 0;
  const counts = [
    { label: labels.sessions, count: data.appointments.length },
    { label: labels.clients, count: data.clients.length },
    { label: labels.ideas, count: data.ideas.length },
    { label: labels.plans, count: data.plans.length },
    { label: labels.pieces, count: data.pieces.length },
    {
      label: labels.images,
      count: data.referenceImages.length + data.photos.length,
    },
  ];
  return counts
    .filter(({ label }) => hasClients || label !== labels.clients)
    .map(({ label, count }) => ({ label, value: formatInteger(count) }));
}

export const BackupSummary = ({
  label,
  archive: { data, exportedAt, byteCount, missingImageCount },
}: BackupSummaryProps): ReactNode => {
  const locale = useAppState(state => state.locale);
  const statistics = getStatistics(data);
  return (
    <>
      <LogoCard>
        <AppText variant="sectionLabel" color="accent">
          {label}
        </AppText>
        <AppText role="heading" variant="headline">
          {formatDateWithYear(exportedAt, 'medium')}
        </AppText>
        <AppText variant="metadata" color="textSecondary" numberOfLines={2}>
          {joinDetails(
            formatTime(exportedAt, locale),
            formatFileSize(byteCount),
            data.settings.displayName,
          )}
        </AppText>
      </LogoCard>
      <RowGroup>
        <StatisticRow statistics={statistics.slice(0, STATISTICS_PER_ROW)} />
        <StatisticRow statistics={statistics.slice(STATISTICS_PER_ROW)} />
      </RowGroup>
      {missingImageCount > 0 && (
        <Banner
          icon={ImageOff}
          title={backupMessages.formatMissingImages(missingImageCount)}
          message={backupMessages.missingImagesHint}
        />
      )}
    </>
  );
};
