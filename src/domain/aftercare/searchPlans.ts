import { memoizeByReference } from '../common/memoizeByReference';
import { findById, getById } from '../common/records';
import { createSearchText, searchRecords } from '../common/search';
import type { AftercarePlan } from '../entities/aftercare';
import type { AppData } from '../entities/appData';
import type { Client } from '../entities/client';
import type { TattooPiece } from '../entities/gallery';

const getTitleText = memoizeByReference((piece: TattooPiece) =>
  createSearchText(piece.title),
);
const getNameText = memoizeByReference((client: Client) =>
  createSearchText(client.name),
);

/** Matches the title of a plan's piece and the name of its client. */
export function searchPlans(
  { plans, pieces, clients }: Pick<AppData, 'plans' | 'pieces' | 'clients'>,
  query: string,
): readonly AftercarePlan[] {
  return searchRecords(plans, query, plan => {
    const piece = getById(pieces, plan.pieceId);
    const client = findById(clients, piece.clientId);
    return `${getTitleText(piece)} ${client ? getNameText(client) : ''}`;
  });
}
