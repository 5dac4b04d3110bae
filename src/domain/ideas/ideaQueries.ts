import { memoizeByReference } from '../common/memoizeByReference';
import { createGroupLookup } from '../common/records';
import { createSearchText, searchRecords } from '../common/search';
import type { Appointment } from '../entities/appointment';
import type { Idea, ReferenceImage } from '../entities/idea';
import { sortByIndex } from './ordering';

const IDEA_DETAILS = ['placement', 'size', 'style', 'reference'] as const;
export type IdeaDetail = (typeof IDEA_DETAILS)[number];

const getUnsortedReferences = createGroupLookup<ReferenceImage>(
  reference => reference.ideaId,
);
const sortReferences = memoizeByReference(sortByIndex<ReferenceImage>);

const getSearchText = memoizeByReference((idea: Idea) =>
  createSearchText(idea.title, idea.placement, idea.style, idea.description),
);

/** Returns the ideas by priority, highest first. */
export const getSortedIdeas = memoizeByReference(sortByIndex<Idea>);

export const getIdeaAppointments = createGroupLookup<Appointment>(
  appointment => appointment.ideaId,
);

/** Returns the idea's references in order; the first one is its cover. */
export function getIdeaReferences(
  referenceImages: readonly ReferenceImage[],
  ideaId: string,
): readonly ReferenceImage[] {
  return sortReferences(getUnsortedReferences(referenceImages, ideaId));
}

export function searchIdeas(
  ideas: readonly Idea[],
  query: string,
): readonly Idea[] {
  return searchRecords(getSortedIdeas(ideas), query, getSearchText);
}

/** Returns what an artist needs for a quote and `idea` lacks. A done idea needs nothing. */
export function getMissingDetails(
  idea: Idea,
  referenceCount: number,
): IdeaDetail[] {
  if (idea.status === 'done') {
    return [];
  }
  const isMissing = {
    placement: idea.placement === undefined,
    size: idea.sizeCm === undefined,
    style: idea.style === undefined,
    reference: referenceCount === 0,
  };
  return IDEA_DETAILS.filter(detail => isMissing[detail]);
}
