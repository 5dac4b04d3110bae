import { useMemo } from 'react';
import { TEMPLATES } from '../../data/content/templates';
import {
  getPlanOverview,
  type PlanOverview,
  type ResolvedPlan,
} from '../../domain/aftercare/planOverview';
import { findById, getById } from '../../domain/common/records';
import { useAppState } from '../store/storeContext';

/** Returns undefined if the plan has been deleted. */
export function useResolvedPlan(planId: string): ResolvedPlan | undefined {
  const plan = useAppState(state => findById(state.data.plans, planId));
  const piece = useAppState(state =>
    findById(state.data.pieces, plan?.pieceId),
  );
  return useMemo(
    () =>
      plan &&
      piece && { plan, piece, template: getById(TEMPLATES, plan.templateId) },
    [piece, plan],
  );
}

/** Returns undefined if the plan has been deleted. */
export function usePlanOverview(planId: string): PlanOverview | undefined {
  const resolvedPlan = useResolvedPlan(planId);
  const stepLogs = useAppState(state => state.data.stepLogs);
  const today = useAppState(state => state.today);
  return useMemo(
    () => resolvedPlan && getPlanOverview(resolvedPlan, stepLogs, today),
    [resolvedPlan, stepLogs, today],
  );
}
