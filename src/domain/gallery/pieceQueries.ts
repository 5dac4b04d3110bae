import { compareTimes } from '../common/dates';
import { memoizeByReference } from '../common/memoizeByReference';
import { findById } from '../common/records';
import { createSearchText, searchRecords } from '../common/search';
import type { AppData } from '../entities/appData';
import type { Client } from '../entities/client';
import type { TattooPiece } from '../entities/gallery';
import { getCoverPhoto } from './photoQueries';
import { getDoneAppointments } from './sessionDates';

export const PIECE_FILTERS = ['all', 'healing', 'healed'] as const;
export type PieceFilter = (typeof PIECE_FILTERS)[number];

/** Sorts after every real date. */
const UNDATED_SORT_KEY = '9999';

type PieceHistory = Pick<AppData, 'appointments' | 'photos'>;

export function isHealed(piece: TattooPiece): boolean {
  return piece.healedAt !== undefined;
}

export function filterPieces(
  pieces: readonly TattooPiece[],
  filter: PieceFilter,
): readonly TattooPiece[] {
  return filter === 'all'
    ? pieces
    : pieces.filter(piece => isHealed(piece) === (filter === 'healed'));
}

/** Compares a calendar date with an instant as text, which is exact to within a day and needs no parsing. */
function getSortKey(
  { id, sessionDate = '' }: TattooPiece,
  { appointments, photos }: PieceHistory,
): string {
  const latestSessionTime = getDoneAppointments(appointments, id).reduce(
    (latest, { startAt }) => (startAt > latest ? startAt : latest),
    sessionDate,
  );
  return (
    latestSessionTime || getCoverPhoto(photos, id)?.takenAt || UNDATED_SORT_KEY
  );
}

/** Latest session first. Without a session, the latest photo counts; a piece with neither comes first. */
export function sortByLatestSession(
  pieces: readonly TattooPiece[],
  history: PieceHistory,
): TattooPiece[] {
  return pieces
    .map(piece => ({ piece, sortKey: getSortKey(piece, history) }))
    .sort((first, second) => compareTimes(first.sortKey, second.sortKey))
    .map(({ piece }) => piece)
    .reverse();
}

/** One cache per `clients` array, because a piece is also found by its client's name. */
const getSearchTextCache = memoizeByReference((clients: readonly Client[]) =>
  memoizeByReference(({ title, placement, clientId }: TattooPiece) =>
    createSearchText(title, placement, findById(clients, clientId)?.name),
  ),
);

export function searchPieces(
  pieces: readonly TattooPiece[],
  clients: readonly Client[],
  query: string,
): readonly TattooPiece[] {
  return searchRecords(pieces, query, getSearchTextCache(clients));
}
