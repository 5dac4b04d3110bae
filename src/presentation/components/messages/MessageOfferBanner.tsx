import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import type { Appointment } from '../../../domain/entities/appointment';
import type { MessageKind } from '../../../domain/entities/message';
import { useClient } from '../../hooks/useClient';
import { contactMessages } from '../../i18n/contactMessages';
import { Banner } from '../common/Banner';

interface MessageOfferBannerProps {
  appointment: Appointment;
  kind: MessageKind;
  onDismiss: () => void;
}

/** Omitted for an appointment without a client. */
export const MessageOfferBanner = ({
  appointment,
  kind,
  onDismiss,
}: MessageOfferBannerProps): ReactNode => {
  const navigation = useNavigation();
  const client = useClient(appointment.clientId);
  const messages = contactMessages.offer;

  const handlePress = (): void =>
    navigation.navigate('SessionMessage', {
      appointmentId: appointment.id,
      kind,
    });

  return (
    client && (
      <Banner
        icon={Send}
        title={messages.formatTitle(client.name)}
        message={messages.descriptions[kind]}
        action={{ label: messages.action, onPress: handlePress }}
        onDismiss={onDismiss}
      />
    )
  );
};
