import { useServices } from '../store/storeContext';
import { useOpenAppointmentFile } from './useOpenAppointmentFile';

export function usePickAppointmentFile(): () => void {
  const { documentPicker } = useServices();
  const openAppointmentFile = useOpenAppointmentFile();
  return () => openAppointmentFile(documentPicker.pickDocument);
}
