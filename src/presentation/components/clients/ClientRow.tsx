import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Client } from '../../../domain/entities/client';
import { clientMessages } from '../../i18n/clientMessages';
import { CardRow, type CardRowProps } from '../common/CardRow';
import { StatusChip } from '../common/StatusChip';
import { ClientAvatar } from './ClientAvatar';

/** Below this window width per font scale, the no-show count is a line of the subtitle. */
const MIN_WIDTH_FOR_CHIP = 360;

interface ClientRowProps
  extends Pick<CardRowProps, 'subtitle' | 'isSelected' | 'onPress'> {
  client: Client;
}

export const ClientRow = ({
  client: { name, noShowCount },
  subtitle,
  ...rowProps
}: ClientRowProps): ReactNode => {
  const { width, fontScale } = useWindowDimensions();
  const canFitChip = width / fontScale >= MIN_WIDTH_FOR_CHIP;
  const noShows =
    noShowCount > 0 && clientMessages.formatNoShowCount(noShowCount);
  const details = [subtitle, noShows].filter(Boolean);

  return (
    <CardRow
      {...rowProps}
      label={[name, ...details].join(', ')}
      leading={<ClientAvatar name={name} />}
      title={name}
      subtitle={canFitChip ? subtitle : details.join('\n')}
      trailing={
        canFitChip && noShows && <StatusChip label={noShows} color="error" />
      }
    />
  );
};
