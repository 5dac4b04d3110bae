import type { Outcome } from '../../domain/appointments/statusTransitions';
import type {
  Appointment,
  DepositStatus,
  FinalStatus,
} from '../../domain/entities/appointment';
import { getDeposit } from '../../domain/payments/deposits';
import { formatAmount } from '../i18n/amountFormats';
import { paymentMessages } from '../i18n/paymentMessages';
import { selectIsArtist } from '../store/appState';
import { useAppState } from '../store/storeContext';
import { useDialog, type DialogRequest } from './useDialog';

const messages = paymentMessages.outcome;

const DEPOSIT_CHOICES: DialogRequest<DepositStatus>['choices'] = [
  { label: messages.forfeit, value: 'forfeited' },
  { label: messages.refund, value: 'refunded', variant: 'secondary' },
  { label: messages.postpone, value: 'paid', variant: 'secondary' },
];

/** Resolves with undefined if the user cancels. */
type AskDepositOutcome = (
  appointment: Appointment,
  status: FinalStatus,
) => Promise<Outcome | undefined>;

/** Asks only about a paid deposit, on a cancellation or a no-show. */
export function useAskDepositOutcome(): AskDepositOutcome {
  const locale = useAppState(state => state.locale);
  const isArtist = useAppState(selectIsArtist);
  const { askChoice } = useDialog();

  return async (appointment, status) => {
    const deposit = getDeposit(appointment);
    if (status === 'done' || deposit?.status !== 'paid') {
      return { status };
    }
    const depositStatus = await askChoice({
      title: messages.title,
      message: messages.formatMessage(formatAmount(deposit, locale), isArtist),
      choices: DEPOSIT_CHOICES,
      cancelLabel: messages.cancel,
    });
    return depositStatus && { status, depositStatus };
  };
}
