import { screen } from '@testing-library/react-native';
import { createIdea, createReferenceImage } from '../../../../test/factories';
import {
  addReferences,
  renderIdeasTab,
} from '../../../../test/ideaInteractions';
import { readSharedFiles } from '../../../../test/imageInteractions';
import {
  pressButton,
  pressControl,
  pressMenuItem,
} from '../../../../test/interactions';

const SUMMARY = 'Tattoo idea: Fern\n\nPlacement: Left forearm';

async function openIdea(data = {}) {
  const services = await renderIdeasTab({
    ideas: [
      createIdea({ id: 'fern', title: 'Fern', placement: 'Left forearm' }),
    ],
    referenceImages: [
      createReferenceImage({ id: 'second', ideaId: 'fern', sortIndex: 1 }),
      createReferenceImage({ id: 'first', ideaId: 'fern', sortIndex: 0 }),
    ],
    ...data,
  });
  await pressButton(/^Fern/);
  return services;
}

test('names what an artist would still ask for', async () => {
  await openIdea();

  expect(
    screen.getByText(
      'An artist would still ask for a rough size and the style.',
    ),
  ).toBeVisible();
});

test('the viewer opens at the enlarged reference', async () => {
  await openIdea();

  await pressButton('Enlarge reference 1');

  expect(screen.getByRole('heading', { name: '1 of 2' })).toBeVisible();
});

test('a thumbnail selects its page', async () => {
  await openIdea();

  await pressControl('radio', 'Reference 2');

  expect(screen.getByText('2 of 2')).toBeVisible();
});

test('an added reference follows the existing ones', async () => {
  const services = await openIdea();

  await addReferences(services, ['added']);
  await pressButton('Share');

  expect(await readSharedFiles(services)).toEqual([
    'first.jpg',
    'second.jpg',
    'added',
  ]);
});

test('an idea without references is shared as text', async () => {
  const { shareSheet } = await openIdea({ referenceImages: [] });

  await pressButton('Share');

  expect(shareSheet.requests).toEqual([{ message: SUMMARY, filePaths: [] }]);
});

test('Share images only omits the summary', async () => {
  const services = await openIdea();

  await pressMenuItem(/^Share images only/);

  expect(services.shareSheet.requests[0].message).toBeUndefined();
  expect(await readSharedFiles(services)).toEqual(['first.jpg', 'second.jpg']);
});

test('Copy text copies the summary', async () => {
  const { clipboard } = await openIdea();

  await pressMenuItem(/^Copy text/);

  expect(clipboard.copyText).toHaveBeenCalledWith(SUMMARY);
});

test('Plan session books the idea and lists the session', async () => {
  await openIdea();

  await pressButton('Plan session');
  await pressButton('Save');

  expect(screen.getByText('Booked')).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'Fern, 12:00, Planned' }),
  ).toBeVisible();
});

test('an unedited Plan session closes without a confirmation', async () => {
  await openIdea();

  await pressButton('Plan session');
  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Idea' })).toBeVisible();
});

test('Mark done sets the status', async () => {
  await openIdea();

  await pressMenuItem('Mark done');

  expect(screen.getByText('Done')).toBeVisible();
});

test('deleting returns to the list', async () => {
  await openIdea();

  await pressMenuItem('Delete');
  await pressButton('Delete');

  expect(screen.getByText('No ideas yet')).toBeVisible();
});
