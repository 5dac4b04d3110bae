import type { Instant } from './time';

export interface Client {
  id: string;
  name: string;
  contactNote?: string;
  notes?: string;
  /** Always equals the number of this client's `no_show` appointments. */
  noShowCount: number;
  createdAt: Instant;
}
