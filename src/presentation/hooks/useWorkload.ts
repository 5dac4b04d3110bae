import { useMemo } from 'react';
import {
  getWorkload,
  type Workload,
  type WorkloadPeriod,
} from '../../domain/studio/workload';
import { useAppState } from '../store/storeContext';

export function useWorkload(period: WorkloadPeriod): Workload {
  const appointments = useAppState(state => state.data.appointments);
  const today = useAppState(state => state.today);
  const firstWeekday = useAppState(state => state.locale.firstWeekday);
  return useMemo(
    () => getWorkload(appointments, period, today, firstWeekday),
    [appointments, firstWeekday, period, today],
  );
}
