import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAgendaSection } from '../../../domain/appointments/agenda';
import { getLocalDate } from '../../../domain/common/dates';
import type { Appointment } from '../../../domain/entities/appointment';
import type { CalendarDate, Instant } from '../../../domain/entities/time';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import { formatDate } from '../../i18n/dateFormats';
import { joinDetails } from '../../i18n/textFormats';
import { useAppState } from '../../store/storeContext';
import { AppText } from '../common/AppText';
import { CardSegment } from '../common/CardSegment';
import { AppointmentRow } from './AppointmentRow';

interface AgendaItemProps {
  appointment: Appointment;
  previous?: Appointment;
  next?: Appointment;
}

function isSameGroup(
  first: Appointment,
  second: Appointment | undefined,
  now: Instant,
): boolean {
  return (
    second !== undefined &&
    getAgendaSection(first, now) === getAgendaSection(second, now) &&
    getLocalDate(first.startAt) === getLocalDate(second.startAt)
  );
}

function formatHeading(
  appointment: Appointment,
  now: Instant,
  today: CalendarDate,
): string {
  const section = getAgendaSection(appointment, now);
  const isToday = getLocalDate(appointment.startAt) === today;
  const prefix =
    section === 'upcoming'
      ? isToday && appointmentMessages.today
      : appointmentMessages[section];
  return joinDetails(
    prefix,
    formatDate(
      appointment.startAt,
      section === 'awaitingOutcome' ? 'short' : 'long',
      today,
    ),
  );
}

/** One appointment, under a heading if it is the first of its day. */
export const AgendaItem = memo(
  ({ appointment, previous, next }: AgendaItemProps): ReactNode => {
    const now = useAppState(state => state.now);
    const today = useAppState(state => state.today);
    const isFirst = !isSameGroup(appointment, previous, now);
    const needsOutcome =
      getAgendaSection(appointment, now) === 'awaitingOutcome';

    return (
      <View>
        {isFirst && (
          <AppText
            role="heading"
            variant="sectionLabel"
            color={needsOutcome ? 'accent' : 'textSecondary'}
            style={[styles.heading, previous && styles.laterHeading]}
          >
            {formatHeading(appointment, now, today)}
          </AppText>
        )}
        <CardSegment
          isFirst={isFirst}
          isLast={!isSameGroup(appointment, next, now)}
        >
          <AppointmentRow appointment={appointment} />
        </CardSegment>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  heading: { paddingTop: 6, paddingBottom: 10 },
  laterHeading: { paddingTop: 18 },
});
