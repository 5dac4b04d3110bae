import { useEffect } from 'react';
import { useAppState, useServices } from '../store/storeContext';
import { useOpenAppointmentFile } from './useOpenAppointmentFile';

/** Previews the files that other apps open. They wait until the stored data has loaded, because matching needs it. */
export function useIncomingFiles(): void {
  const { incomingFiles } = useServices();
  const isReady = useAppState(state => state.loadStatus === 'ready');
  const openAppointmentFile = useOpenAppointmentFile();

  useEffect(() => {
    if (isReady) {
      return incomingFiles.subscribeToFiles(file =>
        openAppointmentFile(file.copyToCache),
      );
    }
  }, [incomingFiles, isReady, openAppointmentFile]);
}
