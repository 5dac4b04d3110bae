import {
  findById,
  getById,
  removeRecords,
  updateRecords,
  upsertRecord,
} from '../common/records';
import type { AppData } from '../entities/appData';
import type { Idea, IdeaStatus } from '../entities/idea';
import type { Instant } from '../entities/time';
import { getSortedIdeas } from './ideaQueries';
import { moveItem } from './ordering';
import { replaceReferences, type ReferenceDraft } from './referenceRecords';

/** The fields that the user edits. */
export interface IdeaDraft
  extends Pick<
    Idea,
    'title' | 'description' | 'placement' | 'sizeCm' | 'style'
  > {
  /** Undefined keeps the stored status, which linked appointments also change. */
  status?: IdeaStatus;
  references: readonly ReferenceDraft[];
}

function getTopSortIndex(ideas: readonly Idea[]): number {
  const [firstIdea] = getSortedIdeas(ideas);
  return firstIdea ? firstIdea.sortIndex - 1 : 0;
}

/** Returns the status that saving a draft with `chosenStatus` over `previous` stores. */
export function getDraftStatus(
  chosenStatus: IdeaStatus | undefined,
  previous: Idea | undefined,
): IdeaStatus {
  return chosenStatus ?? previous?.status ?? 'collecting';
}

/** Creates the idea `id` with the highest priority, or edits it if it exists. */
export function saveIdea(
  data: AppData,
  id: string,
  { status, references, ...fields }: IdeaDraft,
  now: Instant,
): AppData {
  const previous = findById(data.ideas, id);
  const ideas = upsertRecord(data.ideas, {
    ...fields,
    id,
    status: getDraftStatus(status, previous),
    sortIndex: previous?.sortIndex ?? getTopSortIndex(data.ideas),
    createdAt: previous?.createdAt ?? now,
  });
  return replaceReferences({ ...data, ideas }, id, references);
}

/** Moves the idea to `toIndex` of the list that `getSortedIdeas` returns. */
export function moveIdea(data: AppData, id: string, toIndex: number): AppData {
  const ideas = moveItem(
    getSortedIdeas(data.ideas),
    getById(data.ideas, id),
    toIndex,
  ).map((idea, sortIndex) =>
    idea.sortIndex === sortIndex ? idea : { ...idea, sortIndex },
  );
  return { ...data, ideas };
}

export function markIdeaDone(data: AppData, id: string): AppData {
  return {
    ...data,
    ideas: updateRecords(data.ideas, idea => idea.id === id, {
      status: 'done',
    }),
  };
}

/** Deletes the idea with its references, and unlinks its appointments. */
export function deleteIdea(data: AppData, id: string): AppData {
  return {
    ...replaceReferences(data, id, []),
    ideas: removeRecords(data.ideas, idea => idea.id === id),
    appointments: updateRecords(
      data.appointments,
      appointment => appointment.ideaId === id,
      { ideaId: undefined },
    ),
  };
}
