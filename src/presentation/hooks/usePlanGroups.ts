import { useMemo } from 'react';
import { TEMPLATES } from '../../data/content/templates';
import { groupPlans, type PlanGroups } from '../../domain/aftercare/planGroups';
import { useAppState } from '../store/storeContext';

export function usePlanGroups(): PlanGroups {
  const plans = useAppState(state => state.data.plans);
  const pieces = useAppState(state => state.data.pieces);
  const today = useAppState(state => state.today);
  return useMemo(
    () => groupPlans({ plans, pieces }, TEMPLATES, today),
    [pieces, plans, today],
  );
}
