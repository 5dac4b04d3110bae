import type { ReactNode } from 'react';

interface LinkedIdeaCardProps {
  ideaId: string;
}

export const LinkedIdeaCard = (_props: LinkedIdeaCardProps): ReactNode => null;
