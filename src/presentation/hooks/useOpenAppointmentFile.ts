import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { consumeAppointmentFile } from '../../data/appointmentFiles/consumeAppointmentFile';
import { appointmentFileMessages } from '../i18n/appointmentFileMessages';
import { useServices } from '../store/storeContext';
import { useRunAction } from './useRunAction';

/** `copyToCache` resolves with the path of the copy, or with undefined if the user cancels. */
type OpenAppointmentFile = (
  copyToCache: () => Promise<string | undefined>,
) => void;

/** Reads a file, and shows its preview or the cause of its rejection. */
export function useOpenAppointmentFile(): OpenAppointmentFile {
  const navigation = useNavigation();
  const services = useServices();
  const runAction = useRunAction();

  return useCallback(
    copyToCache =>
      runAction(
        async () => {
          const path = await copyToCache();
          if (path !== undefined) {
            const parseResult = await consumeAppointmentFile(services, path);
            navigation.navigate('ImportAppointmentFile', { parseResult });
          }
        },
        { failure: appointmentFileMessages.import.openFailed },
      ),
    [services, navigation, runAction],
  );
}
