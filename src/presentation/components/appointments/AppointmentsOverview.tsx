import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAgenda } from '../../../domain/appointments/agenda';
import { getAppointmentsInRange } from '../../../domain/appointments/appointmentQueries';
import { getDayRange } from '../../../domain/common/dates';
import type { CalendarDate } from '../../../domain/entities/time';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import { formatDate } from '../../i18n/dateFormats';
import { selectIsArtist } from '../../store/appState';
import { useAppState } from '../../store/storeContext';
import { spacing } from '../../theme';
import { MonthCalendar } from '../calendar/MonthCalendar';
import { AddButton } from '../common/AddButton';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { StudioSummaryCard } from '../studio/StudioSummaryCard';
import { AgendaList } from './AgendaList';
import { AppointmentBanners } from './AppointmentBanners';
import { NextSessionCard } from './NextSessionCard';

const VIEW_OPTIONS = [
  { value: 'list', label: appointmentMessages.views.list },
  { value: 'calendar', label: appointmentMessages.views.calendar },
];

export const AppointmentsOverview = (): ReactNode => {
  const navigation = useNavigation();
  const appointments = useAppState(state => state.data.appointments);
  const now = useAppState(state => state.now);
  const today = useAppState(state => state.today);
  const isArtist = useAppState(selectIsArtist);
  const [view, setView] = useState('list');
  const [selectedDate = today, setSelectedDate] = useState<CalendarDate>();
  const isCalendar = view === 'calendar';

  const visibleAppointments = useMemo(
    () =>
      isCalendar
        ? getAppointmentsInRange(appointments, getDayRange(selectedDate))
        : getAgenda(appointments, now),
    [appointments, isCalendar, now, selectedDate],
  );

  const header = (
    <View style={styles.header}>
      <AppointmentBanners />
      {isArtist ? <StudioSummaryCard /> : <NextSessionCard />}
      <SegmentedControl
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
      />
      {isCalendar && (
        <MonthCalendar
          selectedDate={selectedDate}
          hasSessionDots
          onSelect={setSelectedDate}
        />
      )}
    </View>
  );

  const emptyDay = (
    <Section title={formatDate(selectedDate, 'long', today)}>
      <AppText color="textSecondary">
        {appointmentMessages.noSessionsOnDay}
      </AppText>
    </Section>
  );

  return (
    <>
      <AgendaList
        appointments={visibleAppointments}
        hasAddButton
        ListHeaderComponent={header}
        ListEmptyComponent={emptyDay}
      />
      <AddButton
        label={appointmentMessages.add}
        onPress={() =>
          navigation.navigate('AppointmentEditor', {
            date: isCalendar ? selectedDate : undefined,
          })
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.cardGap, paddingBottom: spacing.cardGap },
});
