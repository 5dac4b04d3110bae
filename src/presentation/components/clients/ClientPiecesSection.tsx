import type { ReactNode } from 'react';
import { getClientPieces } from '../../../domain/clients/clientQueries';
import { clientMessages } from '../../i18n/clientMessages';
import { useAppState } from '../../store/storeContext';
import { Section } from '../common/Section';
import { LinkedPieceCard } from '../gallery/LinkedPieceCard';

interface ClientPiecesSectionProps {
  clientId: string;
}

export const ClientPiecesSection = ({
  clientId,
}: ClientPiecesSectionProps): ReactNode => {
  const pieces = useAppState(state =>
    getClientPieces(state.data.pieces, clientId),
  );
  return (
    pieces.length > 0 && (
      <Section title={clientMessages.detail.pieces}>
        {pieces.map(({ id }) => (
          <LinkedPieceCard key={id} pieceId={id} />
        ))}
      </Section>
    )
  );
};
