import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  DEFAULT_TEMPLATE_ID,
  TEMPLATES,
} from '../../../data/content/templates';
import { findAppointmentAwaitingPlan } from '../../../domain/aftercare/newPlanDraft';
import { getById } from '../../../domain/common/records';
import { aftercareMessages } from '../../i18n/aftercareMessages';
import { selectIsArtist } from '../../store/appState';
import { useAppState } from '../../store/storeContext';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export const NoPlans = (): ReactNode => {
  const navigation = useNavigation();
  const isArtist = useAppState(selectIsArtist);
  const appointmentId = useAppState(({ data, today }) =>
    isArtist
      ? undefined
      : findAppointmentAwaitingPlan(
          data,
          getById(TEMPLATES, DEFAULT_TEMPLATE_ID),
          today,
        )?.id,
  );
  const { title, artistMessage, clientMessage } = aftercareMessages.empty;
  return (
    <View style={styles.container}>
      <EmptyState
        illustration="fern"
        title={title}
        message={isArtist ? artistMessage : clientMessage}
      >
        <Button
          label={aftercareMessages.start}
          icon={Plus}
          onPress={() => navigation.navigate('StartPlan', { appointmentId })}
        />
      </EmptyState>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { paddingTop: 4, paddingBottom: 16 },
});
