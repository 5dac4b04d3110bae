import { useCallback } from 'react';
import { showNotice } from '../components/common/Notice';
import { commonMessages } from '../i18n/commonMessages';
import { useServices } from '../store/storeContext';

export interface ActionNotices {
  success?: string;
  failure?: string;
}

/** Resolves with whether `action` succeeded, and never rejects. */
export type RunAction = (
  action: () => Promise<unknown>,
  notices?: ActionNotices,
) => Promise<boolean>;

/** Runs an action outside an editor, and shows its result as a notice. */
export function useRunAction(): RunAction {
  const { logger } = useServices();
  return useCallback(
    async (action, { success, failure = commonMessages.actionFailed } = {}) => {
      try {
        await action();
      } catch (error) {
        logger.logError(error);
        showNotice(failure, 'error');
        return false;
      }
      if (success) {
        showNotice(success);
      }
      return true;
    },
    [logger],
  );
}
