import { screen } from '@testing-library/react-native';
import {
  createAppointment,
  createClient,
  createPiece,
} from '../../../../test/factories';
import {
  pressButton,
  pressControl,
  pressMenuItem,
} from '../../../../test/interactions';
import { readStoredData } from '../../../../test/launchStore';
import { renderApp } from '../../../../test/renderApp';

const FIELD_LABEL = /^Continues a tattoo, /;

const PIECES = [
  createPiece({ id: 'own', title: 'Piece of my own' }),
  createPiece({ id: 'koi', title: 'Piece of Amara', clientId: 'amara' }),
];

async function editAppointment(fields, pieces = PIECES) {
  const services = await renderApp({
    data: {
      settings: { role: 'artist' },
      clients: [
        createClient({ id: 'amara', name: 'Amara' }),
        createClient({ id: 'ben', name: 'Ben' }),
      ],
      appointments: [createAppointment(fields)],
      pieces,
    },
  });
  await pressButton(/^Fern forearm/);
  await pressMenuItem('Edit');
  return services;
}

async function saveAndReadPieceId(services) {
  await pressButton('Save');
  return (await readStoredData(services)).appointments[0].pieceId;
}

function getOfferedLabels() {
  return screen
    .getAllByRole('radio', { name: /^Piece/ })
    .map(option => option.props.accessibilityLabel);
}

test.each([
  ['amara', 'Piece of Amara, No photos yet'],
  [undefined, 'Piece of my own, No photos yet'],
])('offers only the pieces of clientId %s', async (clientId, expected) => {
  await editAppointment({ clientId });

  await pressButton(FIELD_LABEL);

  expect(getOfferedLabels()).toEqual([expected]);
});

test('is hidden for a client without pieces', async () => {
  await editAppointment({ clientId: 'ben' });

  expect(screen.queryByRole('button', { name: FIELD_LABEL })).toBeNull();
});

test('links the chosen piece', async () => {
  const services = await editAppointment({ clientId: 'amara' });

  await pressButton(FIELD_LABEL);
  await pressControl('radio', /^Piece of Amara/);

  expect(await saveAndReadPieceId(services)).toBe('koi');
});

test('removes the link', async () => {
  const services = await editAppointment({ pieceId: 'own' });

  await pressButton(FIELD_LABEL);
  await pressControl('radio', 'No, it’s a new tattoo');

  expect(await saveAndReadPieceId(services)).toBeUndefined();
});

test('clears the piece when the client changes', async () => {
  const services = await editAppointment({ clientId: 'amara', pieceId: 'koi' });

  await pressButton(/^Client, /);
  await pressControl('radio', /^Ben/);

  expect(await saveAndReadPieceId(services)).toBeUndefined();
});

test('keeps a stored link to a piece that has moved to another client', async () => {
  const services = await editAppointment({ clientId: 'ben', pieceId: 'koi' });

  expect(await saveAndReadPieceId(services)).toBe('koi');
});

test('shows 2,000 pieces twenty at a time', async () => {
  await editAppointment(
    {},
    Array.from({ length: 2000 }, () => createPiece({ title: 'Piece' })),
  );

  await pressButton(FIELD_LABEL);
  expect(getOfferedLabels()).toHaveLength(20);

  await pressButton('Show more');
  expect(getOfferedLabels()).toHaveLength(40);
});
