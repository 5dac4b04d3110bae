import type { StoredImage } from './image';
import type { Instant } from './time';

export const IDEA_STATUSES = ['collecting', 'ready', 'booked', 'done'] as const;
export type IdeaStatus = (typeof IDEA_STATUSES)[number];

export const MIN_SIZE_CM = 1;
export const MAX_SIZE_CM = 100;
export const MAX_REFERENCE_COUNT = 20;

export interface Idea {
  id: string;
  title: string;
  description?: string;
  /** Display text such as `Left forearm`. */
  placement?: string;
  sizeCm?: number;
  /** Display text such as `Fine line`. */
  style?: string;
  status: IdeaStatus;
  sortIndex: number;
  createdAt: Instant;
}

export interface ReferenceImage extends StoredImage {
  id: string;
  ideaId: string;
  sortIndex: number;
}
