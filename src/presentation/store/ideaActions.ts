import {
  deleteIdea,
  markIdeaDone,
  moveIdea,
  saveIdea,
  type IdeaDraft,
} from '../../domain/ideas/ideaRecords';
import {
  appendReferences,
  type ReferenceDraft,
} from '../../domain/ideas/referenceRecords';
import type { AppStore } from './appStore';

interface IdeaActions {
  saveIdea(id: string, draft: IdeaDraft): Promise<void>;
  moveIdea(id: string, toIndex: number): Promise<void>;
  markIdeaDone(id: string): Promise<void>;
  deleteIdea(id: string): Promise<void>;
  appendReferences(ideaId: string, drafts: ReferenceDraft[]): Promise<void>;
}

export function createIdeaActions({ commitUpdate }: AppStore): IdeaActions {
  return {
    saveIdea: (id, draft) =>
      commitUpdate((data, now) => saveIdea(data, id, draft, now)),
    moveIdea: (id, toIndex) =>
      commitUpdate(data => moveIdea(data, id, toIndex)),
    markIdeaDone: id => commitUpdate(data => markIdeaDone(data, id)),
    deleteIdea: id => commitUpdate(data => deleteIdea(data, id)),
    appendReferences: (ideaId, drafts) =>
      commitUpdate(data => appendReferences(data, ideaId, drafts)),
  };
}
