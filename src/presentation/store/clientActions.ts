import {
  deleteClient,
  type PiecePolicy,
} from '../../domain/clients/deleteClient';
import { saveClient, type ClientDraft } from '../../domain/clients/saveClient';
import {
  setContactStatus,
  type ContactStatus,
} from '../../domain/messages/contactStatus';
import type { AppStore } from './appStore';

interface ClientActions {
  saveClient(id: string, draft: ClientDraft): Promise<void>;
  deleteClient(id: string, piecePolicy: PiecePolicy): Promise<void>;
  setContactStatus(appointmentId: string, status: ContactStatus): Promise<void>;
}

export function createClientActions({ commitUpdate }: AppStore): ClientActions {
  return {
    saveClient: (id, draft) =>
      commitUpdate((data, now) => saveClient(data, id, draft, now)),
    deleteClient: (id, piecePolicy) =>
      commitUpdate((data, now) => deleteClient(data, id, piecePolicy, now)),
    setContactStatus: (appointmentId, status) =>
      commitUpdate((data, now) =>
        setContactStatus(data, appointmentId, status, now),
      ),
  };
}
