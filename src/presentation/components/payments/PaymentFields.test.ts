import { screen } from '@testing-library/react-native';
import { createAppointment } from '../../../../test/factories';
import {
  pressButton,
  pressControl,
  pressMenuItem,
  typeText,
} from '../../../../test/interactions';
import { readStoredData } from '../../../../test/launchStore';
import { createPayment } from '../../../../test/paymentFactories';
import { renderApp } from '../../../../test/renderApp';

async function openEditor(payment, settings) {
  const services = await renderApp({
    data: { settings, appointments: [createAppointment(payment)] },
  });
  await pressButton(/^Fern forearm, /);
  await pressMenuItem('Edit');
  return services;
}

async function saveAppointment(services) {
  await pressButton('Save');
  return (await readStoredData(services)).appointments[0];
}

test.each(['client', 'artist'])(
  'stores the amounts that a %s enters in the currency of the device',
  async role => {
    const services = await openEditor({}, { role });

    await typeText('Price', '1.200,50');
    await typeText('Deposit', '€ 80');
    await pressControl('radio', 'Paid');

    expect(await saveAppointment(services)).toMatchObject({
      priceMinorUnits: 120050,
      depositMinorUnits: 8000,
      depositStatus: 'paid',
      currencyCode: 'EUR',
    });
  },
);

test('shows the balance while typing', async () => {
  await openEditor(createPayment());

  await typeText('Deposit', '80,-');

  expect(screen.getByText('Balance after the deposit: €370')).toBeVisible();
});

test('names the cause of an ambiguous amount', async () => {
  await openEditor();

  await typeText('Price', '1.200');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /could mean thousands or decimals/,
  );
});

test('clears a stored deposit', async () => {
  const services = await openEditor(createPayment());

  await typeText('Deposit', '');

  const { depositMinorUnits, depositStatus } = await saveAppointment(services);
  expect([depositMinorUnits, depositStatus]).toEqual([undefined, undefined]);
});

test('uses the default currency for a first amount', async () => {
  const services = await openEditor({}, { currencyCode: 'JPY' });

  await typeText('Price', '30,000');

  expect(await saveAppointment(services)).toMatchObject({
    priceMinorUnits: 30000,
    currencyCode: 'JPY',
  });
});

test('keeps the currency of a session when the default differs', async () => {
  const services = await openEditor(createPayment(), { currencyCode: 'JPY' });

  await typeText('Price', '500');

  expect(await saveAppointment(services)).toMatchObject({
    priceMinorUnits: 50000,
    currencyCode: 'EUR',
  });
});

test('changes the currency of a session without losing the draft', async () => {
  const services = await openEditor();
  await typeText('Price', '80');

  await pressButton('Currency, EUR');
  await typeText('Search currencies', 'kuwait');
  await pressControl('radio', /^Kuwaiti Dinar/);

  expect(await saveAppointment(services)).toMatchObject({
    priceMinorUnits: 80000,
    currencyCode: 'KWD',
  });
});
