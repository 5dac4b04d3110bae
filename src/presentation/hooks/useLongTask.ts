import { useCallback, useEffect, useRef, useState } from 'react';
import type { TaskOptions } from '../../domain/common/longTasks';
import { useServices } from '../store/storeContext';

export type TaskState<Result> =
  | { status: 'idle' | 'running'; progress: number }
  | { status: 'succeeded'; progress: 1; result: Result }
  | { status: 'failed'; error: unknown };

export type StartTask<Result> = (
  task: (options: TaskOptions) => Promise<Result>,
) => Promise<void>;

/** Runs one task at a time, and aborts it on unmount. The start function never rejects. */
export function useLongTask<Result>(): [TaskState<Result>, StartTask<Result>] {
  const { logger } = useServices();
  const controllerRef = useRef<AbortController>(undefined);
  const [state, setState] = useState<TaskState<Result>>({
    status: 'idle',
    progress: 0,
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  const startTask = useCallback<StartTask<Result>>(
    async task => {
      if (controllerRef.current) {
        return;
      }
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      let renderedPercent: number | undefined;

      function handleProgress(progress: number): void {
        const percent = Math.floor(progress * 100);
        if (percent !== renderedPercent) {
          renderedPercent = percent;
          setState({ status: 'running', progress: percent / 100 });
        }
      }

      handleProgress(0);
      try {
        const result = await task({ signal, onProgress: handleProgress });
        setState({ status: 'succeeded', progress: 1, result });
      } catch (error) {
        if (!signal.aborted) {
          logger.logError(error);
          setState({ status: 'failed', error });
        }
      } finally {
        controllerRef.current = undefined;
      }
    },
    [logger],
  );

  return [state, startTask];
}
