import type { ReactNode } from 'react';
import type { Idea } from '../../../domain/entities/idea';
import { useIdeaReferences } from '../../hooks/useIdeaReferences';
import { formatPlacementAndSize } from '../../i18n/ideaFormats';
import { ideaMessages } from '../../i18n/ideaMessages';
import { CardRow, type CardRowProps } from '../common/CardRow';
import { IdeaCover } from './IdeaCover';

const COVER_SIZE = 52;

interface IdeaRowProps
  extends Omit<CardRowProps, 'title' | 'subtitle' | 'leading'> {
  idea: Idea;
}

export const IdeaRow = ({ idea, ...rowProps }: IdeaRowProps): ReactNode => {
  const referenceCount = useIdeaReferences(idea.id).length;
  const lines = [
    formatPlacementAndSize(idea),
    referenceCount > 0 && ideaMessages.references.formatCount(referenceCount),
  ];
  return (
    <CardRow
      titleLineCount={2}
      {...rowProps}
      leading={<IdeaCover ideaId={idea.id} size={COVER_SIZE} />}
      title={idea.title}
      subtitle={lines.filter(Boolean).join('\n')}
    />
  );
};
