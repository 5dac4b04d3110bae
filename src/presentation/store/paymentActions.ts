import type { DepositStatus } from '../../domain/entities/appointment';
import { setDepositStatus } from '../../domain/payments/deposits';
import type { AppStore } from './appStore';

interface PaymentActions {
  setDepositStatus(id: string, status: DepositStatus): Promise<void>;
}

export function createPaymentActions({
  commitUpdate,
}: AppStore): PaymentActions {
  return {
    setDepositStatus: (id, status) =>
      commitUpdate((data, now) => setDepositStatus(data, id, status, now)),
  };
}
