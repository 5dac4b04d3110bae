import { appointmentFileMessages } from '../i18n/appointmentFileMessages';
import { createAppointmentFileActions } from '../store/appointmentFileActions';
import { useActions } from '../store/storeContext';
import { useRunExclusiveAction } from './useRunExclusiveAction';

/** The returned function ignores calls while its share sheet is opening or open. */
export function useShareCalendarFile(): (appointmentId: string) => void {
  const { shareCalendarFile } = useActions(createAppointmentFileActions);
  const runAction = useRunExclusiveAction();

  return appointmentId =>
    runAction(() => shareCalendarFile(appointmentId), {
      failure: appointmentFileMessages.share.failed,
    });
}
