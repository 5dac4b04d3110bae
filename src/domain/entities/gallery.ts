import type { StoredImage } from './image';
import type { CalendarDate, Instant } from './time';

export interface TattooPiece {
  id: string;
  title: string;
  placement?: string;
  /** Date of the first session. Every session of the piece links to it through `Appointment.pieceId`. */
  sessionDate?: CalendarDate;
  /** The appointment from which the piece was created. */
  appointmentId?: string;
  clientId?: string;
  healedAt?: Instant;
}

export interface GalleryPhoto extends StoredImage {
  id: string;
  pieceId: string;
  takenAt: CalendarDate;
  caption?: string;
}
