import { useEffect, useEffectEvent } from 'react';
import { useDiscardGuard } from './useDiscardGuard';
import { useLongTask, type StartTask, type TaskState } from './useLongTask';

/** Like `useLongTask`, but the screen cannot close while the task runs. `onSuccess` may close it. */
export function useBlockingTask(
  onSuccess: () => void,
): [TaskState<void>, StartTask<void>] {
  const [task, startTask] = useLongTask<void>();
  useDiscardGuard(false, task.status === 'running');

  const handleSuccess = useEffectEvent(onSuccess);
  useEffect(() => {
    if (task.status === 'succeeded') {
      handleSuccess();
    }
  }, [task.status]);

  return [task, startTask];
}
