import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/** Calls `onClose` when a notification or an incoming file replaces the route beneath an overlay. */
export function useCloseOnRouteChange(onClose: () => void): void {
  const container = useContext(NavigationContainerRefContext);
  const handleClose = useEffectEvent(onClose);

  useEffect(() => {
    const initialRoute = container?.getCurrentRoute();
    return container?.addListener('state', () => {
      if (container.getCurrentRoute() !== initialRoute) {
        handleClose();
      }
    });
  }, [container]);
}
