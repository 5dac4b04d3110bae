import { createAppointment, createClient } from './factories';

/** An artist whose client Mara Lind has one appointment, on the day after `NOW` at 14:00. */
export function createArtistData(appointmentFields = {}) {
  return {
    settings: { role: 'artist' },
    clients: [
      createClient({ id: 'mara', name: 'Mara Lind' }),
      createClient({ id: 'zoe', name: 'Zoë Keller', noShowCount: 1 }),
    ],
    appointments: [
      createAppointment({
        clientId: 'mara',
        startAt: '2027-03-02T13:00:00.000Z',
        ...appointmentFields,
      }),
      createAppointment({
        clientId: 'zoe',
        title: 'Swallow',
        startAt: '2027-02-01T13:00:00.000Z',
        status: 'no_show',
      }),
    ],
  };
}
