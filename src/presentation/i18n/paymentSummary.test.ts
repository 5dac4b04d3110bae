import { LOCALE, createAppointment } from '../../../test/factories';
import { createPayment } from '../../../test/paymentFactories';
import { getPaymentSummary } from './paymentSummary';

const NO_DEPOSIT = { depositMinorUnits: undefined, depositStatus: undefined };

test.each([
  ['planned', '€350 left to pay', '€450 price · €100 deposit paid', {}],
  [
    'planned',
    '€450 left to pay',
    '€450 price · €100 deposit due',
    { depositStatus: 'due' },
  ],
  ['planned', '€450 left to pay', 'No deposit', NO_DEPOSIT],
  [
    'planned',
    'Paid in full',
    '€450 price · €450 deposit paid',
    { depositMinorUnits: 45000 },
  ],
  [
    'planned',
    '€100 deposit paid',
    'No price entered',
    { priceMinorUnits: undefined },
  ],
  ['planned', 'No charge', undefined, { ...NO_DEPOSIT, priceMinorUnits: 0 }],
  ['done', '€450 in total', '€100 deposit paid · €350 on the day', {}],
  ['done', '€450 in total', '€100 deposit not paid', { depositStatus: 'due' }],
  [
    'cancelled',
    '€100 deposit refunded',
    'The price was €450',
    { depositStatus: 'refunded' },
  ],
  [
    'cancelled',
    '€100 deposit not paid',
    'The price was €450',
    { depositStatus: 'due' },
  ],
  ['cancelled', 'The price was €450', 'No deposit', NO_DEPOSIT],
  [
    'no_show',
    '€100 deposit forfeited',
    'The price was €450',
    { depositStatus: 'forfeited' },
  ],
])(
  'summarises a %s appointment as %j and %j',
  (status, title, subtitle, paymentFields) => {
    const appointment = createAppointment({
      status,
      ...createPayment(paymentFields),
    });

    expect(getPaymentSummary(appointment, LOCALE)).toEqual({ title, subtitle });
  },
);
