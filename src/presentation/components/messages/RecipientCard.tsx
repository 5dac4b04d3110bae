import type { ReactNode } from 'react';
import { useClient } from '../../hooks/useClient';
import { ClientAvatar } from '../clients/ClientAvatar';
import { Card } from '../common/Card';
import { CardRow } from '../common/CardRow';

interface RecipientCardProps {
  clientId?: string;
}

export const RecipientCard = ({ clientId }: RecipientCardProps): ReactNode => {
  const client = useClient(clientId);
  return (
    client && (
      <Card hasPadding={false}>
        <CardRow
          titleLineCount={2}
          leading={<ClientAvatar name={client.name} />}
          title={client.name}
          subtitle={client.contactNote}
          subtitleLineCount={3}
        />
      </Card>
    )
  );
};
