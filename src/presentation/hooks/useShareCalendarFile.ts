import { useRef } from 'react';
import { appointmentFileMessages } from '../i18n/appointmentFileMessages';
import { createAppointmentFileActions } from '../store/appointmentFileActions';
import { useActions } from '../store/storeContext';
import { useRunAction } from './useRunAction';

/** The returned function ignores calls while its share sheet is opening or open. */
export function useShareCalendarFile(): (appointmentId: string) => void {
  const { shareCalendarFile } = useActions(createAppointmentFileActions);
  const runAction = useRunAction();
  const isSharingRef = useRef(false);

  return async appointmentId => {
    if (isSharingRef.current) {
      return;
    }
    isSharingRef.current = true;
    await runAction(() => shareCalendarFile(appointmentId), {
      failure: appointmentFileMessages.share.failed,
    });
    isSharingRef.current = false;
  };
}
