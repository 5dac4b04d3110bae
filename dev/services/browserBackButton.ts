import type { BackButton } from '../../src/domain/services/device';

/** Escape stands in for Android's back button. */
export const browserBackButton: BackButton = {
  interceptPresses(listener) {
    const handleKeyDown = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') {
        listener();
      }
    };
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  },
};
