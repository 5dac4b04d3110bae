import type { ReactNode } from 'react';
import type { IdeaStatus } from '../../../domain/entities/idea';
import { ideaMessages } from '../../i18n/ideaMessages';
import { StatusChip, type ChipColor } from '../common/StatusChip';

const STATUS_COLORS: Record<IdeaStatus, ChipColor> = {
  collecting: 'textSecondary',
  ready: 'accent',
  booked: 'info',
  done: 'success',
};

interface IdeaStatusChipProps {
  status: IdeaStatus;
}

export const IdeaStatusChip = ({ status }: IdeaStatusChipProps): ReactNode => (
  <StatusChip
    label={ideaMessages.statuses[status]}
    color={STATUS_COLORS[status]}
  />
);
