import { useRef } from 'react';
import { useRunAction, type RunAction } from './useRunAction';

/** Like `useRunAction`, but ignores a call while the previous one is running. */
export function useRunExclusiveAction(): (
  ...parameters: Parameters<RunAction>
) => Promise<void> {
  const runAction = useRunAction();
  const isRunningRef = useRef(false);
  return async (action, notices) => {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      await runAction(action, notices);
      isRunningRef.current = false;
    }
  };
}
