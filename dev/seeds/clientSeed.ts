import type { AppData } from '../../src/domain/entities/appData';
import { createSampleIdeas } from './sampleIdeas';
import { addSamplePlans } from './samplePlans';
import {
  createSampleAppointment,
  createSamplePhoto,
  createSamplePiece,
  createSeedData,
  getRelativeDate,
  getRelativeInstant,
} from './sampleRecords';

const STUDIO = { counterpartName: 'Studio North', location: '14 Canal Street' };

export function createClientSeed(): AppData {
  const { bookedIdea, ideas, referenceImages } = createSampleIdeas();
  const mandalaSession = createSampleAppointment(
    'Mandala shoulder',
    getRelativeInstant(-4, '11:00'),
    { ...STUDIO, durationMin: 240, status: 'done' },
  );
  const crescentSession = createSampleAppointment(
    'Little moon',
    getRelativeInstant(-120, '15:00'),
    { counterpartName: 'Black Heron Tattoo', durationMin: 90, status: 'done' },
  );
  const peaksSession = createSampleAppointment(
    'Two peaks',
    getRelativeInstant(-400, '12:00'),
    { ...STUDIO, status: 'done' },
  );

  const mandala = createSamplePiece(mandalaSession, {
    placement: 'Right shoulder',
  });
  const crescent = createSamplePiece(crescentSession, {
    placement: 'Right wrist',
    healedAt: getRelativeInstant(-85, '09:00'),
  });
  const peaks = createSamplePiece(peaksSession, {
    placement: 'Left calf',
    healedAt: getRelativeInstant(-360, '09:00'),
  });

  const appointments = [
    peaksSession,
    crescentSession,
    mandalaSession,
    createSampleAppointment('Fern forearm', getRelativeInstant(2, '13:00'), {
      ...STUDIO,
      ideaId: bookedIdea.id,
      notes: 'Eat before. Wear short sleeves.',
      priceMinorUnits: 32000,
      depositMinorUnits: 8000,
      depositStatus: 'paid',
      currencyCode: 'EUR',
    }),
    createSampleAppointment('Moon touch-up', getRelativeInstant(22, '17:30'), {
      counterpartName: 'Black Heron Tattoo',
      durationMin: 60,
      status: 'rescheduled',
      pieceId: crescent.id,
    }),
  ];

  const photos = [
    createSamplePhoto(peaks, getRelativeDate(-400), 'mountain', 'reddened'),
    createSamplePhoto(
      peaks,
      getRelativeDate(-360),
      'mountain',
      'tan',
      'Healed, and the lines held.',
    ),
    createSamplePhoto(crescent, getRelativeDate(-120), 'moon', 'reddened'),
    createSamplePhoto(
      crescent,
      getRelativeDate(-85),
      'moon',
      'light',
      'A few dots to touch up.',
    ),
    createSamplePhoto(
      mandala,
      getRelativeDate(-4),
      'mandala',
      'reddened',
      'Straight out of the studio.',
    ),
    createSamplePhoto(
      mandala,
      getRelativeDate(-1),
      'mandala',
      'medium',
      'Redness gone, starting to flake.',
    ),
  ];

  return addSamplePlans(
    createSeedData(
      { displayName: 'Robin', currencyCode: 'EUR' },
      {
        appointments,
        ideas,
        referenceImages,
        pieces: [peaks, crescent, mandala],
        photos,
      },
    ),
  );
}
