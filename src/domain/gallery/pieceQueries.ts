import { compareTimes } from '../common/dates';
import { memoizeByReference } from '../common/memoizeByReference';
import { findById } from '../common/records';
import { createSearchText, searchRecords } from '../common/search';
import type { AppData } from '../entities/appData';
import type { Appointment } from '../entities/appointment';
import type { Client } from '../entities/client';
import type { TattooPiece } from '../entities/gallery';
import type { Instant } from '../entities/time';
import { getCoverPhoto } from './photoQueries';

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

function getLatestStartByPieceId(
  appointments: readonly Appointment[],
): Map<string, Instant> {
  const latestStarts = new Map<string, Instant>();
  appointments.forEach(({ pieceId, status, startAt }) => {
    if (
      pieceId !== undefined &&
      status === 'done' &&
      startAt > (latestStarts.get(pieceId) ?? '')
    ) {
      latestStarts.set(pieceId, startAt);
    }
  });
  return latestStarts;
}

/** Latest session first. Without a session, the latest photo counts; a piece with neither comes first. */
export function sortByLatestSession(
  pieces: readonly TattooPiece[],
  { appointments, photos }: PieceHistory,
): TattooPiece[] {
  const latestStarts = getLatestStartByPieceId(appointments);

  // Compares a calendar date with an instant as text, which is exact to within a day and needs no parsing.
  function getSortKey({ id, sessionDate = '' }: TattooPiece): string {
    const latestStart = latestStarts.get(id) ?? '';
    const latestSessionTime =
      latestStart > sessionDate ? latestStart : sessionDate;
    return (
      latestSessionTime ||
      getCoverPhoto(photos, id)?.takenAt ||
      UNDATED_SORT_KEY
    );
  }

  return pieces
    .map(piece => ({ piece, sortKey: getSortKey(piece) }))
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
