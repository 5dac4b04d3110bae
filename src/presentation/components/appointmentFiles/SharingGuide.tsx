import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileDown from 'lucide-react-native/icons/file-down';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useShareCalendarFile } from '../../hooks/useShareCalendarFile';
import { appointmentFileMessages } from '../../i18n/appointmentFileMessages';
import { useAppState } from '../../store/storeContext';
import { CardRow } from '../common/CardRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

interface SharingGuideProps {
  appointmentId: string;
}

export const SharingGuide = ({
  appointmentId,
}: SharingGuideProps): ReactNode => {
  const role = useAppState(state => state.data.settings.role);
  const shareCalendarFile = useShareCalendarFile();
  const { guide, privacy, usage, calendarFile } = appointmentFileMessages.share;
  return (
    <Section title={guide}>
      <RowGroup>
        <CardRow icon={Lock} title={privacy.title} subtitle={privacy[role]} />
        <CardRow icon={FileDown} {...usage} />
        <CardRow
          icon={CalendarPlus}
          {...calendarFile}
          onPress={() => shareCalendarFile(appointmentId)}
        />
      </RowGroup>
    </Section>
  );
};
