import { useMemo } from 'react';
import { findById } from '../../domain/common/records';
import type { CalendarDate } from '../../domain/entities/time';
import { getSessionDates } from '../../domain/gallery/sessionDates';
import { useAppState } from '../store/storeContext';

export function useSessionDates(pieceId: string): CalendarDate[] {
  const piece = useAppState(state => findById(state.data.pieces, pieceId));
  const appointments = useAppState(state => state.data.appointments);
  return useMemo(
    () => (piece ? getSessionDates(piece, appointments) : []),
    [appointments, piece],
  );
}
