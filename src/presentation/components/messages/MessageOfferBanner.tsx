import type { ReactNode } from 'react';
import type { Appointment } from '../../../domain/entities/appointment';
import type { MessageKind } from '../../../domain/entities/message';

interface MessageOfferBannerProps {
  appointment: Appointment;
  kind: MessageKind;
  onDismiss: () => void;
}

export const MessageOfferBanner = (
  _props: MessageOfferBannerProps,
): ReactNode => null;
