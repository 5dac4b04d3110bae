import { screen } from '@testing-library/react-native';
import { createIdea, createReferenceImage } from '../../../../test/factories';
import {
  addReferences,
  renderIdeasTab,
} from '../../../../test/ideaInteractions';
import {
  getNotice,
  pressButton,
  pressControl,
  pressMenuItem,
  typeText,
} from '../../../../test/interactions';
import { readStoredData } from '../../../../test/launchStore';

async function openEditor(fields = {}, referenceCount = 0) {
  const services = await renderIdeasTab({
    ideas: [createIdea({ id: 'fern', title: 'Fern', ...fields })],
    referenceImages: Array.from({ length: referenceCount }, (_, sortIndex) =>
      createReferenceImage({
        id: `image-${sortIndex}`,
        ideaId: 'fern',
        sortIndex,
      }),
    ),
  });
  await pressButton(/^Fern/);
  await pressMenuItem('Edit');
  return services;
}

async function saveAndReadIdea(services) {
  await pressButton('Save');
  return (await readStoredData(services)).ideas[0];
}

test('stores every field of a new idea', async () => {
  const services = await renderIdeasTab();
  await pressButton('Add idea');

  await typeText('Title', ' Swallow ');
  await typeText('Description', 'In flight');
  await pressButton(/^Placement, /);
  await pressControl('radio', 'Right');
  await pressControl('radio', 'Upper arm');
  await typeText('Size in cm', '12 cm');
  await pressButton(/^Style, /);
  await pressControl('radio', /^Traditional/);
  await pressControl('radio', 'Ready');

  expect(await saveAndReadIdea(services)).toMatchObject({
    title: 'Swallow',
    description: 'In flight',
    placement: 'Right upper arm',
    sizeCm: 12,
    style: 'Traditional',
    status: 'ready',
  });
});

test('clears the optional fields', async () => {
  const services = await openEditor({
    placement: 'Spine',
    sizeCm: 30,
    style: 'Dotwork',
  });

  await pressButton(/^Placement, /);
  await pressButton('Remove placement');
  await typeText('Size in cm', '');
  await pressButton(/^Style, /);
  await pressControl('radio', 'Not sure yet');

  expect(await saveAndReadIdea(services)).toEqual(
    createIdea({ id: 'fern', title: 'Fern' }),
  );
});

test.each([
  ['Title', ' ', 'Give the idea a title.'],
  ['Size in cm', '101', 'Enter whole centimetres from 1 to 100.'],
])('rejects %s "%s"', async (label, text, expectedError) => {
  await openEditor();

  await typeText(label, text);
  await pressButton('Save');

  expect(screen.getByText(expectedError)).toBeVisible();
});

test('editing a booked idea keeps it booked', async () => {
  const services = await openEditor({ status: 'booked' });

  await typeText('Title', 'Two ferns');

  expect(await saveAndReadIdea(services)).toMatchObject({
    title: 'Two ferns',
    status: 'booked',
  });
});

test('choosing an everyday object sets the size', async () => {
  await openEditor();

  await pressControl('radio', 'Bank card');

  expect(
    screen.getByText('9 cm (3.5 in), about as long as a bank card'),
  ).toBeVisible();
});

test('changing the side keeps the body part', async () => {
  await openEditor({ placement: 'Left forearm' });

  await pressButton(/^Placement, /);
  await pressControl('radio', 'Right');
  await pressButton('Close');

  expect(
    screen.getByRole('button', { name: 'Placement, Right forearm' }),
  ).toBeVisible();
});

test('a central body part has no side', async () => {
  await openEditor();

  await pressButton(/^Placement, /);
  await pressControl('radio', 'Spine');

  expect(
    screen.getByRole('button', { name: 'Placement, Spine' }),
  ).toBeVisible();
});

test('Use as cover makes a reference the first', async () => {
  const services = await openEditor({}, 3);

  await pressButton('Reference 3');
  await pressButton('Use as cover');
  await pressButton('Save');

  expect((await readStoredData(services)).referenceImages).toMatchObject([
    { id: 'image-2', sortIndex: 0 },
    { id: 'image-0', sortIndex: 1 },
    { id: 'image-1', sortIndex: 2 },
  ]);
});

test('with 18 references, choosing 5 adds 2 and says so', async () => {
  const services = await openEditor({}, 18);

  await addReferences(services, ['a', 'b', 'c', 'd', 'e']);

  expect(screen.getByText(/^20 of 20/)).toBeVisible();
  expect(getNotice('Added 2 of 5 images. The limit is 20.')).toBeOnTheScreen();
});
