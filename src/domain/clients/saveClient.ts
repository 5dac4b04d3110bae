import { findById, upsertRecord } from '../common/records';
import type { AppData } from '../entities/appData';
import type { Client } from '../entities/client';
import type { Instant } from '../entities/time';

export type ClientDraft = Pick<Client, 'name' | 'contactNote' | 'notes'>;

/** Creates the client `id`, or edits it if it exists. */
export function saveClient(
  data: AppData,
  id: string,
  draft: ClientDraft,
  now: Instant,
): AppData {
  const storedFields = findById(data.clients, id) ?? {
    id,
    noShowCount: 0,
    createdAt: now,
  };
  return {
    ...data,
    clients: upsertRecord(data.clients, { ...storedFields, ...draft }),
  };
}
