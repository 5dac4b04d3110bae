import { addMinutes, getLocalDate } from '../../src/domain/common/dates';
import type { AppData } from '../../src/domain/entities/appData';
import type {
  Appointment,
  AppointmentStatus,
} from '../../src/domain/entities/appointment';
import type { Client } from '../../src/domain/entities/client';
import type {
  GalleryPhoto,
  TattooPiece,
} from '../../src/domain/entities/gallery';
import { ARTIST_SETTINGS, createSamplePayment } from './artistSeed';
import { createRandom, type Random } from './random';
import { MOTIFS } from './sampleImages';
import { addSamplePlans } from './samplePlans';
import {
  createSampleAppointment,
  createSampleClient,
  createSampleIdea,
  createSamplePhoto,
  createSamplePiece,
  createSampleReferences,
  createSeedData,
  getRelativeInstant,
} from './sampleRecords';

export const USUAL_SESSION_COUNT = 800;
export const LARGE_SESSION_COUNT = 8000;

const UPCOMING_SESSION_COUNT = 180;
const SESSIONS_PER_DAY = 2.15;
const WEEK_MIN = 7 * 24 * 60;

const FIRST_NAMES =
  'Amara Ben Chloé Diego Elif Finn Greta Hana Iñigo Jonas Kemi Łucja Mateo Noor Oskar Priya Ravi Søren Talia Zoë'.split(
    ' ',
  );
const LAST_NAMES =
  'Adeyemi Bauer Costa Dubois Eriksen Fischer García Haddad Ivanova Jensen Kim López Müller Novák O’Neill Patel Rossi Sato Weiß Yılmaz'.split(
    ' ',
  );
const SUBJECTS =
  'Fern Mandala Moon Mountain Koi Peony Dagger Swallow Snake Wave Moth Tiger'.split(
    ' ',
  );
const STAGES = ['outline', 'shading', 'colour', 'touch-up', 'cover-up'];
const PLACEMENTS = [
  'Left forearm',
  'Right upper arm',
  'Left calf',
  'Right shoulder',
];
const NOTES = [
  undefined,
  'Eat before you come.',
  'Bring the reference prints, and wear something loose that can get ink on it.',
];
const START_TIMES = ['09:00', '12:30', '16:00'];
const PAST_STATUSES: AppointmentStatus[] = [
  ...Array(17).fill('done'),
  'cancelled',
  'cancelled',
  'no_show',
];

function createAppointments(
  sessionCount: number,
  clients: Client[],
  random: Random,
): Appointment[] {
  return Array.from({ length: sessionCount }, (_, index) => {
    const dayOffset = Math.floor(
      (index - sessionCount + UPCOMING_SESSION_COUNT) / SESSIONS_PER_DAY,
    );
    const isUpcoming = dayOffset >= 0;
    const startAt = getRelativeInstant(
      isUpcoming ? dayOffset + 1 : dayOffset,
      START_TIMES[index % START_TIMES.length]!,
    );
    return createSampleAppointment(
      `${random.pickItem(SUBJECTS)} ${random.pickItem(STAGES)}`,
      startAt,
      {
        clientId: random.pickItem(clients).id,
        durationMin: random.pickItem([60, 90, 120, 180]),
        status: isUpcoming ? 'planned' : random.pickItem(PAST_STATUSES),
        location: 'Studio front room',
        notes: random.pickItem(NOTES),
        ...createSamplePayment(
          150 + 10 * random.getInteger(50),
          50,
          isUpcoming && random.getInteger(8) === 0 ? 'due' : 'paid',
        ),
      },
    );
  });
}

function createPortfolio(
  pieceCount: number,
  appointments: Appointment[],
  random: Random,
): Pick<AppData, 'pieces' | 'photos'> {
  const doneAppointments = appointments.filter(
    ({ status }) => status === 'done',
  );
  const todayStart = getRelativeInstant(0, '00:00');
  const pieces: TattooPiece[] = [];
  const photos: GalleryPhoto[] = [];
  for (let pieceIndex = 0; pieceIndex < pieceCount; pieceIndex += 1) {
    const appointment =
      doneAppointments[
        Math.floor((pieceIndex * doneAppointments.length) / pieceCount)
      ]!;
    // The latest piece is the artist's own, so its plan has steps to check.
    if (pieceIndex === pieceCount - 1) {
      appointment.clientId = undefined;
    }
    const healedAt = addMinutes(appointment.startAt, 5 * WEEK_MIN);
    const piece = createSamplePiece(appointment, {
      placement: random.pickItem(PLACEMENTS),
      healedAt: healedAt < todayStart ? healedAt : undefined,
    });
    pieces.push(piece);

    const motif = random.pickItem(MOTIFS);
    const background = random.pickItem([
      'light',
      'medium',
      'tan',
      'dark',
    ] as const);
    for (
      let photoIndex = 0;
      photoIndex < 2 + (pieceIndex % 2);
      photoIndex += 1
    ) {
      const takenAt = addMinutes(
        appointment.startAt,
        piece.healedAt ? photoIndex * 2 * WEEK_MIN : 0,
      );
      photos.push(
        createSamplePhoto(piece, getLocalDate(takenAt), motif, background),
      );
    }
  }
  return { pieces, photos };
}

/** Every collection scales with `sessionCount`: 8,000 give 2,000 clients, 300 ideas, 2,000 pieces and 5,000 photos. */
export function createStudioSeed(
  sessionCount: number,
  randomSeed: number,
): AppData {
  const random = createRandom(randomSeed);
  const clients = Array.from({ length: sessionCount / 4 }, (_, index) =>
    createSampleClient(
      `${random.pickItem(FIRST_NAMES)} ${random.pickItem(LAST_NAMES)}`,
      { contactNote: `client${index}@example.com` },
    ),
  );
  const ideas = Array.from({ length: (sessionCount * 3) / 80 }, (_, index) =>
    createSampleIdea(`${random.pickItem(SUBJECTS)} flash ${index + 1}`, index, {
      placement: random.pickItem(PLACEMENTS),
      sizeCm: 4 + random.getInteger(20),
      style: 'Fine line',
    }),
  );
  const referenceImages = ideas.flatMap(idea =>
    createSampleReferences(idea, [
      random.pickItem(MOTIFS),
      random.pickItem(MOTIFS),
    ]),
  );
  const appointments = createAppointments(sessionCount, clients, random);
  return addSamplePlans(
    createSeedData(ARTIST_SETTINGS, {
      clients,
      ideas,
      referenceImages,
      appointments,
      ...createPortfolio(sessionCount / 4, appointments, random),
    }),
  );
}
