import type { AppData } from '../../src/domain/entities/appData';
import {
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
} from '../../src/domain/entities/textLimits';

const FILLER =
  ' with wildflowers and Schwarzwaldlandschaftsmotiv wrapping all the way around';

function padText(text: string | undefined, length: number): string {
  return `${(text ?? 'Sample').padEnd(length - 1, FILLER)}.`;
}

/** Extends every text in `data` to its maximum length. */
export function lengthenTexts(data: AppData): AppData {
  const longText = padText(undefined, MAX_LONG_TEXT_LENGTH);
  const shortText = padText(undefined, MAX_SHORT_TEXT_LENGTH);
  const padName = (name?: string): string => padText(name, MAX_NAME_LENGTH);
  return {
    ...data,
    settings: {
      ...data.settings,
      displayName: padName(data.settings.displayName),
      messageFooterText: longText,
      aftercareInstructions: longText,
    },
    clients: data.clients.map(client => ({
      ...client,
      name: padName(client.name),
      contactNote: shortText,
      notes: longText,
    })),
    appointments: data.appointments.map(appointment => ({
      ...appointment,
      title: padName(appointment.title),
      counterpartName:
        appointment.counterpartName && padName(appointment.counterpartName),
      location: shortText,
      notes: longText,
      privateNotes: longText,
    })),
    ideas: data.ideas.map(idea => ({
      ...idea,
      title: padName(idea.title),
      description: longText,
    })),
    pieces: data.pieces.map(piece => ({
      ...piece,
      title: padName(piece.title),
    })),
    photos: data.photos.map(photo => ({ ...photo, caption: shortText })),
    plans: data.plans.map(plan => ({ ...plan, artistInstructions: longText })),
  };
}
