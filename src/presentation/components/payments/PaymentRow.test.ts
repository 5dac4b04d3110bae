import { screen } from '@testing-library/react-native';
import { createAppointment } from '../../../../test/factories';
import {
  getNotice,
  pressButton,
  pressControl,
} from '../../../../test/interactions';
import { failNextWrite } from '../../../../test/launchStore';
import { createPayment } from '../../../../test/paymentFactories';
import { renderApp } from '../../../../test/renderApp';

async function openStatusSheet() {
  const appointments = [
    createAppointment(createPayment({ depositStatus: 'due' })),
  ];
  const services = await renderApp({ data: { appointments } });
  await pressButton(/^Fern forearm, /);
  await pressButton('€450 left to pay, €450 price · €100 deposit due');
  return services;
}

test('reduces the balance when the deposit is marked paid', async () => {
  await openStatusSheet();

  await pressControl('radio', /^Paid/);

  expect(screen.getByText('€350 left to pay')).toBeVisible();
});

test('reports a deposit status that was not written', async () => {
  failNextWrite(await openStatusSheet());

  await pressControl('radio', /^Paid/);

  expect(getNotice(/nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByText('€450 left to pay')).toBeVisible();
});
