import { findById } from '../../domain/common/records';
import type { Client } from '../../domain/entities/client';
import { useAppState } from '../store/storeContext';

export function useClient(clientId: string | undefined): Client | undefined {
  return useAppState(state => findById(state.data.clients, clientId));
}
