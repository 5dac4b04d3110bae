import type { ReferenceImage } from '../../domain/entities/idea';
import { getIdeaReferences } from '../../domain/ideas/ideaQueries';
import { useAppState } from '../store/storeContext';

export function useIdeaReferences(ideaId: string): readonly ReferenceImage[] {
  return useAppState(state =>
    getIdeaReferences(state.data.referenceImages, ideaId),
  );
}
