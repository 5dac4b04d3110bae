import { screen } from '@testing-library/react-native';
import { createAppointment, createIdea } from '../../../../test/factories';
import {
  pressButton,
  pressControl,
  pressMenuItem,
  typeText,
} from '../../../../test/interactions';
import { readStoredData } from '../../../../test/launchStore';
import { renderApp } from '../../../../test/renderApp';

let services;

beforeEach(async () => {
  services = await renderApp({
    data: {
      ideas: [
        createIdea({ id: 'koi', title: 'Koi', status: 'booked' }),
        createIdea({ id: 'moon', title: 'Moon', sortIndex: 1 }),
      ],
      appointments: [createAppointment({ title: 'Sleeve', ideaId: 'koi' })],
    },
  });
  await pressButton('Sleeve, 14:00, Planned');
  await pressMenuItem('Edit');
});

async function pickIdea(title) {
  await pressButton(/^Linked idea, /);
  await typeText('Search ideas', title);
  await pressControl('radio', title);
}

test('the session shows the picked idea after saving', async () => {
  await pickIdea('Moon');
  await pressButton('Save');

  await pressButton('Moon');

  expect(screen.getByRole('heading', { name: 'Moon' })).toBeVisible();
});

test('picking an idea keeps the other edits', async () => {
  await typeText('Title', 'Second sleeve');

  await pickIdea('Moon');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Second sleeve');
});

test('unlinking returns the idea to ready', async () => {
  await pressButton('Unlink idea');
  await pressButton('Save');

  expect((await readStoredData(services)).ideas[0].status).toBe('ready');
});

test('an unlinked idea can be picked again', async () => {
  await pickIdea('Moon');
  await pressButton('Unlink idea');

  await pickIdea('Moon');

  expect(
    screen.getByRole('button', { name: 'Linked idea, Moon' }),
  ).toBeVisible();
});
