/** The occasion for a text that an artist sends to a client. */
export type MessageKind =
  | 'reminder'
  | 'booking'
  | 'reschedule'
  | 'cancellation';
