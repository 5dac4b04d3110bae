import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AgendaList } from '../../components/appointments/AgendaList';
import { AddButton } from '../../components/common/AddButton';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { FieldMessage } from '../../components/common/FieldMessage';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { WorkloadCard } from '../../components/studio/WorkloadCard';
import { useWorkload } from '../../hooks/useWorkload';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import { studioMessages } from '../../i18n/studioMessages';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/storeContext';
import { spacing } from '../../theme';

export const WorkloadScreen = ({
  navigation,
  route,
}: ScreenProps<'Workload'>): ReactNode => {
  const { period } = route.params;
  const today = useAppState(state => state.today);
  const workload = useWorkload(period);
  const { title, empty } = studioMessages.periods[period];

  const handleAdd = (): void =>
    navigation.navigate('AppointmentEditor', { date: today });

  if (workload.appointments.length === 0) {
    return (
      <Screen title={title}>
        <ScrollContent>
          <EmptyState illustration="moon" {...empty}>
            <Button
              label={appointmentMessages.add}
              icon={Plus}
              onPress={handleAdd}
            />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <AgendaList
        appointments={workload.appointments}
        hasAddButton
        ListHeaderComponent={<WorkloadCard workload={workload} />}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={
          <FieldMessage text={studioMessages.exclusionNote} />
        }
        ListFooterComponentStyle={styles.footer}
      />
      <AddButton label={appointmentMessages.add} onPress={handleAdd} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.cardGap },
  footer: { paddingTop: spacing.cardGap },
});
