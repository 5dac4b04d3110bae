import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { findById } from '../../../domain/common/records';
import { getContactStatus } from '../../../domain/messages/contactStatus';
import { Button } from '../../components/common/Button';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { MessageComposer } from '../../components/messages/MessageComposer';
import { useClient } from '../../hooks/useClient';
import { useSetContactStatus } from '../../hooks/useSetContactStatus';
import { commonMessages } from '../../i18n/commonMessages';
import { contactMessages } from '../../i18n/contactMessages';
import { formatSessionMessage } from '../../i18n/formatSessionMessage';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/storeContext';

export const SessionMessageScreen = ({
  navigation,
  route,
}: ScreenProps<'SessionMessage'>): ReactNode => {
  const { appointmentId, kind } = route.params;
  const appointment = useAppState(state =>
    findById(state.data.appointments, appointmentId),
  );
  const client = useClient(appointment?.clientId);
  const settings = useAppState(state => state.data.settings);
  const locale = useAppState(state => state.locale);
  const setContactStatus = useSetContactStatus();
  const title = contactMessages.titles[kind];
  if (!appointment) {
    return <MissingRecordScreen title={title} />;
  }

  const canMarkReminded =
    kind === 'reminder' &&
    client !== undefined &&
    getContactStatus(appointment) === 'pending';

  const handleMarkReminded = async (): Promise<void> => {
    if (
      (await setContactStatus(appointmentId, 'reminded')) &&
      navigation.isFocused()
    ) {
      navigation.goBack();
    }
  };

  const handleDone = (): void => {
    if (kind === 'reminder') {
      navigation.goBack();
    } else {
      // Omitting `offeredMessageKind` removes the banner that opened this screen.
      navigation.popTo('AppointmentDetail', { appointmentId });
    }
  };

  return (
    <MessageComposer
      title={title}
      clientId={client?.id}
      initialText={formatSessionMessage({
        kind,
        appointment,
        clientName: client?.name,
        settings,
        locale,
      })}
      followUpAction={
        canMarkReminded ? (
          <Button
            label={contactMessages.markReminded}
            icon={Check}
            onPress={handleMarkReminded}
          />
        ) : (
          <Button label={commonMessages.done} onPress={handleDone} />
        )
      }
    />
  );
};
