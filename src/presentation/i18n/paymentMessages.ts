import type { DepositStatus } from '../../domain/entities/appointment';
import type { Currency } from '../../domain/payments/currencies';
import type { AmountErrorCode } from '../../domain/payments/parseAmount';

const DEPOSIT_STATUS_TEXTS = {
  due: { title: 'Due', subtitle: 'Not paid yet' },
  paid: { title: 'Paid', subtitle: 'Counts towards the price' },
  forfeited: { title: 'Forfeited', subtitle: 'Kept by the artist' },
  refunded: { title: 'Refunded', subtitle: 'Returned to the client' },
};

export const paymentMessages = {
  depositStatuses: DEPOSIT_STATUS_TEXTS,
  noTotal: 'None',
  formatDeposit: (amount: string): string => `${amount} deposit`,
  formatDepositStatus: (amount: string, status: DepositStatus): string =>
    `${amount} deposit ${DEPOSIT_STATUS_TEXTS[status].title.toLowerCase()}`,
  editor: {
    price: 'Price',
    deposit: 'Deposit',
    depositStatus: 'Deposit status',
    optional: 'Optional',
    depositAbovePrice: 'The deposit can’t be more than the price.',
    formatBalance: (amount: string): string =>
      `Balance after the deposit: ${amount}`,
    getAmountErrors: ({
      code,
      fractionDigitCount,
    }: Currency): Record<AmountErrorCode, string> => ({
      malformed: 'Enter one amount in digits, such as 80 or 1200.',
      negative: 'An amount can’t be negative.',
      otherCurrency: `This amount isn’t in ${code}. Change the currency, or enter it in ${code}.`,
      ambiguousSeparator:
        fractionDigitCount === 3
          ? 'The separator could mean thousands or decimals. Leave it out for thousands, or use your keypad’s decimal key.'
          : 'The separator could mean thousands or decimals. Leave it out, or use two decimals.',
      tooManyDecimals:
        fractionDigitCount === 0
          ? `Amounts in ${code} have no decimals.`
          : `Amounts in ${code} have at most ${fractionDigitCount} decimals.`,
      tooLarge: 'Enter an amount below one billion.',
    }),
  },
  summary: {
    noCharge: 'No charge',
    noPrice: 'No price entered',
    noDeposit: 'No deposit',
    paidInFull: 'Paid in full',
    formatBalance: (amount: string): string => `${amount} left to pay`,
    formatPrice: (amount: string): string => `${amount} price`,
    formatTotal: (amount: string): string => `${amount} in total`,
    formatFinalBalance: (amount: string): string => `${amount} on the day`,
    formatFormerPrice: (amount: string): string => `The price was ${amount}`,
    formatUnpaidDeposit: (amount: string): string =>
      `${amount} deposit not paid`,
  },
  outcome: {
    title: 'What happens to the deposit?',
    formatMessage: (amount: string, isArtist: boolean): string =>
      isArtist
        ? `Your client paid ${amount}. It’s forfeited if you keep it.`
        : `You paid ${amount}. It’s forfeited if your artist keeps it.`,
    forfeit: 'Mark forfeited',
    refund: 'Mark refunded',
    postpone: 'Decide later',
    cancel: 'Keep session',
  },
  currency: {
    title: 'Currency',
    search: 'Search currencies',
    deviceCurrency: 'This phone’s currency',
    defaultHint:
      'For new prices and deposits. Sessions that already have one keep their currency.',
    sessionHint: 'For this session only. Amounts aren’t converted.',
  },
};
