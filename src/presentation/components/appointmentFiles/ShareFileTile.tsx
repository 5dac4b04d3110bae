import type { ReactNode } from 'react';
import type { Appointment } from '../../../domain/entities/appointment';

interface ShareFileTileProps {
  appointment: Appointment;
}

export const ShareFileTile = (_props: ShareFileTileProps): ReactNode => null;
