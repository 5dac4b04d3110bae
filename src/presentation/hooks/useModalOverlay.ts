import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../store/storeContext';

export const OverlayCountContext = createContext<
  Dispatch<SetStateAction<number>> | undefined
>(undefined);

/** While the caller is mounted, hides the screen from screen readers and sends the back action to `onClose`. */
export function useModalOverlay(onClose: () => void): void {
  const { backButton } = useServices();
  const setOverlayCount = useContext(OverlayCountContext);
  const handleBack = useEffectEvent(onClose);

  useEffect(
    () => backButton.interceptPresses(() => handleBack()),
    [backButton],
  );

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount?.(count => count + 1);
    return () => setOverlayCount?.(count => count - 1);
  }, [setOverlayCount]);
}
