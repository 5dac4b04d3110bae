import type { AppData } from '../../src/domain/entities/appData';
import type {
  Appointment,
  DepositStatus,
  Payment,
} from '../../src/domain/entities/appointment';
import type { Client } from '../../src/domain/entities/client';
import type { TimeOfDay } from '../../src/domain/entities/time';
import { createSampleIdeas } from './sampleIdeas';
import { addSamplePlans } from './samplePlans';
import {
  createSampleAppointment,
  createSampleClient,
  createSamplePhoto,
  createSamplePiece,
  createSeedData,
  getRelativeDate,
  getRelativeInstant,
} from './sampleRecords';

export const ARTIST_SETTINGS = {
  role: 'artist',
  displayName: 'Studio North',
  currencyCode: 'EUR',
  messageFooterText: 'Please bring ID, and eat before you come.',
  aftercareInstructions:
    'Leave the film on for three days. Message me if anything worries you.',
} as const;

export function createSamplePayment(
  price: number,
  deposit: number,
  depositStatus: DepositStatus,
): Payment {
  return {
    priceMinorUnits: price * 100,
    depositMinorUnits: deposit * 100,
    depositStatus,
    currencyCode: 'EUR',
  };
}

function createBooking(
  client: Client,
  title: string,
  dayOffset: number,
  time: TimeOfDay,
  fields: Partial<Appointment> = {},
): Appointment {
  return createSampleAppointment(title, getRelativeInstant(dayOffset, time), {
    clientId: client.id,
    location: 'Studio front room',
    ...fields,
  });
}

export function createArtistSeed(): AppData {
  const { bookedIdea, ideas, referenceImages } = createSampleIdeas();
  const amara = createSampleClient('Amara Okafor', {
    contactNote: 'Prefers a text after 18:00',
    notes: 'Latex allergy: use nitrile gloves.',
  });
  const ben = createSampleClient('Ben Lindqvist', {
    contactNote: 'ben@example.com',
  });
  const chloe = createSampleClient('Chloé Marchand');
  const diego = createSampleClient('Diego Núñez', {
    notes: 'Needs a break every hour.',
  });
  const hana = createSampleClient('Hana Sato');
  const zoe = createSampleClient('Zoë Keller');

  const sleeveSession = createBooking(amara, 'Sleeve session 1', -45, '10:00', {
    status: 'done',
    durationMin: 360,
  });
  const moonSession = createBooking(hana, 'Crescent moon', -70, '14:00', {
    status: 'done',
    durationMin: 120,
  });
  const peaksSession = createBooking(diego, 'Two peaks', -11, '12:00', {
    status: 'done',
  });
  const fernSession = createBooking(chloe, 'First fern', -3, '13:00', {
    status: 'done',
    ...createSamplePayment(280, 50, 'paid'),
  });

  const sleeve = createSamplePiece(sleeveSession, {
    title: 'Mandala sleeve',
    placement: 'Left upper arm',
    healedAt: getRelativeInstant(-10, '12:00'),
  });
  const moon = createSamplePiece(moonSession, {
    placement: 'Right ankle',
    healedAt: getRelativeInstant(-35, '12:00'),
  });
  const peaks = createSamplePiece(peaksSession, { placement: 'Left calf' });
  const fern = createSamplePiece(fernSession, { placement: 'Right forearm' });

  const appointments = [
    moonSession,
    createBooking(zoe, 'Swallow', -60, '11:00', {
      status: 'no_show',
      ...createSamplePayment(200, 50, 'forfeited'),
    }),
    sleeveSession,
    createBooking(zoe, 'Swallow', -30, '11:00', { status: 'no_show' }),
    createBooking(ben, 'Lettering', -18, '16:00', {
      status: 'no_show',
      durationMin: 60,
    }),
    peaksSession,
    createBooking(hana, 'Wave', -8, '12:00', { status: 'cancelled' }),
    fernSession,
    createBooking(hana, 'Wave outline', -1, '14:00', { durationMin: 150 }),
    createBooking(amara, 'Sleeve session 2', 0, '10:00', {
      durationMin: 240,
      pieceId: sleeve.id,
      ...createSamplePayment(600, 100, 'paid'),
    }),
    createBooking(ben, 'Consultation', 0, '15:30', {
      durationMin: 60,
      status: 'rescheduled',
    }),
    createBooking(chloe, 'Second fern', 1, '12:00', {
      ideaId: bookedIdea.id,
      notes: 'Mirror the first one. Eat before.',
      privateNotes: 'Stencil is in the top drawer.',
      ...createSamplePayment(450, 100, 'paid'),
    }),
    createBooking(
      diego,
      'Koi outline',
      2,
      '12:00',
      createSamplePayment(520, 100, 'due'),
    ),
    createBooking(amara, 'Sleeve session 3', 21, '10:00', {
      durationMin: 360,
      pieceId: sleeve.id,
      ...createSamplePayment(800, 50, 'due'),
    }),
  ];

  const photos = [
    createSamplePhoto(moon, getRelativeDate(-35), 'moon', 'medium'),
    createSamplePhoto(
      sleeve,
      getRelativeDate(-45),
      'mandala',
      'tan',
      'Linework done.',
    ),
    createSamplePhoto(
      sleeve,
      getRelativeDate(-10),
      'mandala',
      'dark',
      'Healed and ready for shading.',
    ),
    createSamplePhoto(peaks, getRelativeDate(-11), 'mountain', 'tan'),
    createSamplePhoto(fern, getRelativeDate(-3), 'fern', 'light'),
  ];

  return addSamplePlans(
    createSeedData(ARTIST_SETTINGS, {
      clients: [amara, ben, chloe, diego, hana, zoe],
      appointments,
      ideas,
      referenceImages,
      pieces: [moon, sleeve, peaks, fern],
      photos,
    }),
  );
}
