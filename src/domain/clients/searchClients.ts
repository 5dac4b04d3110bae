import { memoizeByReference } from '../common/memoizeByReference';
import { createSearchText, searchRecords } from '../common/search';
import type { Client } from '../entities/client';

const getNormalizedName = memoizeByReference((client: Client) =>
  createSearchText(client.name),
);

const getSearchText = memoizeByReference((client: Client) =>
  createSearchText(client.name, client.contactNote),
);

const sortByName = memoizeByReference((clients: readonly Client[]) =>
  clients
    .map(client => ({ client, name: getNormalizedName(client) }))
    .sort((first, second) => {
      if (first.name === second.name) {
        return 0;
      }
      return first.name < second.name ? -1 : 1;
    })
    .map(({ client }) => client),
);

/** Returns the clients whose `name` or `contactNote` matches `query`, in alphabetical order. */
export function searchClients(
  clients: readonly Client[],
  query: string,
): readonly Client[] {
  return searchRecords(sortByName(clients), query, getSearchText);
}

/** Ignores case, accents and the client `excludedId`. */
export function hasClientWithName(
  clients: readonly Client[],
  name: string,
  excludedId: string,
): boolean {
  const normalizedName = createSearchText(name.trim());
  return clients.some(
    client =>
      client.id !== excludedId && getNormalizedName(client) === normalizedName,
  );
}
