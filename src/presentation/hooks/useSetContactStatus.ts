import type { ContactStatus } from '../../domain/messages/contactStatus';
import { contactMessages } from '../i18n/contactMessages';
import { createClientActions } from '../store/clientActions';
import { useActions } from '../store/storeContext';
import { useRunAction } from './useRunAction';

/** Resolves with whether `status` was stored. */
type SetContactStatus = (
  appointmentId: string,
  status: ContactStatus,
) => Promise<boolean>;

export function useSetContactStatus(): SetContactStatus {
  const { setContactStatus } = useActions(createClientActions);
  const runAction = useRunAction();
  return (appointmentId, status) =>
    runAction(() => setContactStatus(appointmentId, status), {
      success: contactMessages.statusNotices[status],
    });
}
