import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import {
  pressButton,
  pressControl,
  typeText,
} from '../../../../test/interactions';
import { readStoredData } from '../../../../test/launchStore';
import { renderApp } from '../../../../test/renderApp';

function renderFirstLaunch() {
  const services = createFakeServices();
  Object.assign(services.reminderScheduler, {
    permission: 'undetermined',
    promptResult: 'denied',
  });
  return renderApp({ services, data: null });
}

test('stores the role and the trimmed display name', async () => {
  const services = await renderFirstLaunch();

  await pressControl('radio', /^Artist/);
  await typeText('Your name (optional)', ' Studio North ');
  await pressButton('Continue');
  await pressButton('Not now');

  expect((await readStoredData(services)).settings).toMatchObject({
    role: 'artist',
    displayName: 'Studio North',
    onboarded: true,
  });
});

test.each(['Not now', 'Allow notifications'])(
  'continues without permission after "%s"',
  async answer => {
    await renderFirstLaunch();

    await pressButton('Continue');
    await pressButton(answer);

    expect(screen.getByText('No sessions yet')).toBeVisible();
  },
);
