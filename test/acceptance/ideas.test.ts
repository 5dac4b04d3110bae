import {
  addReferences,
  renderIdeasTab,
  runMoveAction,
} from '../ideaInteractions';
import { readSharedFiles } from '../imageInteractions';
import { openTab, pressButton, typeText } from '../interactions';
import { restartApp } from '../renderApp';

test('check 6: reordered references survive a restart and are shared with text', async () => {
  const services = await renderIdeasTab();
  await pressButton('Add idea');
  await typeText('Title', 'Swallow');
  await addReferences(services, ['first', 'second', 'third']);
  await runMoveAction('Reference 3', 'moveUp');
  await runMoveAction('Reference 2', 'moveUp');
  await pressButton('Save');

  await restartApp(services);
  await openTab('Ideas');
  await pressButton(/^Swallow/);
  await pressButton('Share');

  expect(services.shareSheet.requests).toMatchObject([
    { message: 'Tattoo idea: Swallow' },
  ]);
  expect(await readSharedFiles(services)).toEqual(['third', 'first', 'second']);
});
