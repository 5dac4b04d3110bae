import { getById } from '../common/records';
import type { AppData } from '../entities/appData';
import { MAX_REFERENCE_COUNT, type ReferenceImage } from '../entities/idea';
import { getIdeaReferences } from './ideaQueries';

export type ReferenceDraft = Omit<ReferenceImage, 'ideaId' | 'sortIndex'>;

/** Makes `drafts`, in their order, the only references of the idea. */
export function replaceReferences(
  data: AppData,
  ideaId: string,
  drafts: readonly ReferenceDraft[],
): AppData {
  const previous = getIdeaReferences(data.referenceImages, ideaId);
  const isUnchanged =
    drafts.length === previous.length &&
    drafts.every((draft, index) => draft.id === previous[index]?.id);
  if (isUnchanged) {
    return data;
  }
  if (drafts.length > MAX_REFERENCE_COUNT) {
    throw new Error(
      `Idea ${ideaId} has ${drafts.length} references; expected at most ${MAX_REFERENCE_COUNT}`,
    );
  }
  return {
    ...data,
    referenceImages: [
      ...data.referenceImages.filter(reference => reference.ideaId !== ideaId),
      ...drafts.map((draft, sortIndex) => ({ ...draft, ideaId, sortIndex })),
    ],
  };
}

export function appendReferences(
  data: AppData,
  ideaId: string,
  drafts: readonly ReferenceDraft[],
): AppData {
  const { id } = getById(data.ideas, ideaId);
  return replaceReferences(data, id, [
    ...getIdeaReferences(data.referenceImages, id),
    ...drafts,
  ]);
}
