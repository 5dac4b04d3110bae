import type { Outcome } from '../../domain/appointments/statusTransitions';
import type {
  Appointment,
  FinalStatus,
} from '../../domain/entities/appointment';

/** Resolves with undefined if the user cancels. */
type AskDepositOutcome = (
  appointment: Appointment,
  status: FinalStatus,
) => Promise<Outcome | undefined>;

export function useAskDepositOutcome(): AskDepositOutcome {
  return async (_appointment, status) => ({ status });
}
