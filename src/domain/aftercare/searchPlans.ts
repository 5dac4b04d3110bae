import { findById } from '../common/records';
import type { AftercarePlan } from '../entities/aftercare';
import type { AppData } from '../entities/appData';
import { searchPieces } from '../gallery/pieceQueries';

/** Returns the plans whose piece matches `query`. */
export function searchPlans(
  { plans, pieces, clients }: Pick<AppData, 'plans' | 'pieces' | 'clients'>,
  query: string,
): AftercarePlan[] {
  const matchingPieces = searchPieces(pieces, clients, query);
  return plans.filter(plan => findById(matchingPieces, plan.pieceId));
}
