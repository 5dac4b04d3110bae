import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  countClientAppointments,
  sumCompletedMinutes,
} from '../../../domain/clients/clientQueries';
import type { Client } from '../../../domain/entities/client';
import { clientMessages } from '../../i18n/clientMessages';
import { formatDateWithYear, formatDuration } from '../../i18n/dateFormats';
import { useAppState } from '../../store/storeContext';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { StatisticRow } from '../common/StatisticRow';
import { TextCard } from '../common/TextCard';
import { ClientAvatar } from './ClientAvatar';
import { NoShowChip } from './NoShowChip';

/** A longer name takes the smaller heading size. */
const MAX_TITLE_LENGTH = 18;

interface ClientSummaryProps {
  client: Client;
}

export const ClientSummary = ({ client }: ClientSummaryProps): ReactNode => {
  const appointments = useAppState(state => state.data.appointments);
  const { detail, editor } = clientMessages;
  const sessionCount = countClientAppointments(appointments, client.id);
  const completedMin = sumCompletedMinutes(appointments, client.id);

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <ClientAvatar name={client.name} size="large" />
        <View style={styles.texts}>
          <AppText
            role="heading"
            variant={
              client.name.length > MAX_TITLE_LENGTH ? 'headline' : 'screenTitle'
            }
          >
            {client.name}
          </AppText>
          <AppText color="textSecondary">
            {detail.formatCreatedAt(
              formatDateWithYear(client.createdAt, 'month'),
            )}
          </AppText>
          <NoShowChip count={client.noShowCount} />
        </View>
      </View>
      <Card hasPadding={false}>
        <StatisticRow
          statistics={[
            { label: detail.sessions, value: String(sessionCount) },
            {
              label: detail.completedTime,
              value: formatDuration(completedMin, 'short'),
            },
            { label: detail.noShows, value: String(client.noShowCount) },
          ]}
        />
      </Card>
      <TextCard label={editor.contactNote} text={client.contactNote} />
      <TextCard label={editor.notes} text={client.notes} />
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.cardGap, paddingBottom: spacing.cardGap },
  heading: { flexDirection: 'row', gap: spacing.cardPadding, paddingBottom: 4 },
  texts: { flex: 1, justifyContent: 'center', gap: 4 },
});
