import { screen } from '@testing-library/react-native';
import { createFileText, pickFile } from '../appointmentFiles';
import { readStoredData } from '../launchStore';
import { renderApp } from '../renderApp';

test('check 11: a file with "v":2 shows the error and adds nothing', async () => {
  const services = await renderApp();

  await pickFile(services, createFileText({ v: 2 }));

  expect(
    screen.getByText('This file is not a valid appointment'),
  ).toBeVisible();
  expect((await readStoredData(services)).appointments).toEqual([]);
});
