import fc from 'fast-check';
import ICAL from 'ical.js';
import { createFakeFileStore } from '../../../test/fakes/fakeFileStore';
import {
  createFileText,
  readFixtureText,
} from '../../../test/appointmentFiles';
import { NOW, createAppData, createAppointment } from '../../../test/factories';
import { importAppointmentFile } from '../../domain/appointmentFiles/importAppointmentFile';
import { APPOINTMENT_STATUSES } from '../../domain/entities/appointment';
import { fileRejectionMessages } from '../../presentation/i18n/fileRejectionMessages';
import { consumeAppointmentFile } from './consumeAppointmentFile';
import { parseAppointmentFile } from './parseAppointmentFile';
import { serializeAppointmentFile } from './serializeAppointmentFile';
import { serializeCalendarFile } from './serializeCalendarFile';

const logger = { logError: jest.fn() };

fc.configureGlobal({ seed: 20270301, numRuns: 300 });

const FIXTURE_TEXT = readFixtureText('appointment.json');

const textArbitrary = fc
  .string({
    unit: fc.oneof(
      fc.constantFrom(...'\n\\n,;:" '),
      fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: 1 }),
    ),
    maxLength: 40,
    size: 'max',
  })
  .map(text => text.trim())
  .filter(text => text !== '');

const fileArbitrary = fc.record(
  {
    title: textArbitrary,
    startAt: fc
      .integer({ min: 15_000_000, max: 50_000_000 })
      .map(epochMinute => new Date(epochMinute * 60_000).toISOString()),
    durationMin: fc.integer({ min: 15, max: 720 }),
    status: fc.constantFrom(...APPOINTMENT_STATUSES),
    location: textArbitrary,
    counterpartName: textArbitrary,
    notes: textArbitrary,
    uid: fc.uuid(),
    revisionNumber: fc.nat(1000),
    aftercareInstructions: textArbitrary,
  },
  { requiredKeys: ['title', 'startAt', 'durationMin', 'status'] },
);

const replacedFieldArbitrary = fc
  .tuple(
    fc.constantFrom(...Object.keys(JSON.parse(FIXTURE_TEXT))),
    fc.jsonValue(),
  )
  .map(([key, value]) => createFileText({ [key]: value }));

const replacedCharacterArbitrary = fc
  .tuple(fc.nat(FIXTURE_TEXT.length), fc.string({ maxLength: 2 }))
  .map(
    ([index, text]) =>
      FIXTURE_TEXT.slice(0, index) + text + FIXTURE_TEXT.slice(index + 1),
  );

function expectValidAppointment({ title, startAt, durationMin, status }) {
  expect(title).toMatch(/^\S.{0,79}$/s);
  expect(new Date(startAt).toISOString()).toBe(startAt);
  expect(durationMin).toBeGreaterThanOrEqual(15);
  expect(durationMin).toBeLessThanOrEqual(720);
  expect(APPOINTMENT_STATUSES).toContain(status);
}

test.each([
  ['arbitrary bytes', fc.uint8Array()],
  ['arbitrary JSON', fc.json()],
  ['an arbitrary field', replacedFieldArbitrary],
  ['a replaced character', replacedCharacterArbitrary],
])(
  'a file with %s is imported validly or rejected with a cause',
  (_description, contentArbitrary) =>
    fc.assert(
      fc.asyncProperty(contentArbitrary, async content => {
        const fileStore = createFakeFileStore();
        fileStore.files.set('/copy', Buffer.from(content));

        const { file, rejection } = await consumeAppointmentFile(
          { fileStore, logger },
          '/copy',
        );

        if (rejection) {
          expect(fileRejectionMessages.formatCause(rejection)).toMatch(
            /^It.+\.$/s,
          );
        } else {
          const data = importAppointmentFile(createAppData(), file, 'id', NOW);
          expectValidAppointment(data.appointments[0]);
        }
      }),
    ),
);

test('parsing a serialised file returns its content', () => {
  fc.assert(
    fc.property(fileArbitrary, file => {
      expect(parseAppointmentFile(serializeAppointmentFile(file).text)).toEqual(
        { file },
      );
    }),
  );
});

test('importing a file a second time changes nothing', () => {
  fc.assert(
    fc.property(fileArbitrary, file => {
      const data = importAppointmentFile(createAppData(), file, 'first', NOW);

      expect(importAppointmentFile(data, file, 'second', NOW)).toEqual(data);
    }),
  );
});

test('any title and notes survive a calendar round trip', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (title, notes) => {
      const { text } = serializeCalendarFile(
        createAppointment({ title, notes }),
        NOW,
      );

      const event =
        ICAL.Component.fromString(text).getFirstSubcomponent('vevent');

      expect(event.getFirstPropertyValue('summary')).toBe(title);
      expect(event.getFirstPropertyValue('description')).toBe(notes);
    }),
  );
});
