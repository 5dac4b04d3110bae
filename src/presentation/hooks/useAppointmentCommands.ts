import { useNavigation } from '@react-navigation/native';
import type {
  Appointment,
  FinalStatus,
} from '../../domain/entities/appointment';
import { appointmentMessages } from '../i18n/appointmentMessages';
import type { ScreenProps } from '../navigation/routes';
import { createAppointmentActions } from '../store/appointmentActions';
import { useActions, useServices } from '../store/storeContext';
import { useAskDepositOutcome } from './useAskDepositOutcome';
import { useDialog } from './useDialog';
import { useRunAction } from './useRunAction';

interface AppointmentCommands {
  closeAppointment(status: FinalStatus): void;
  confirmAppointment(): void;
  reopenAppointment(): void;
  deleteAppointment(): void;
  editAppointment(): void;
  rescheduleAppointment(): void;
  bookNextAppointment(): void;
}

/** The actions of the detail screen, with their confirmations and notices. */
export function useAppointmentCommands(
  appointment: Appointment,
): AppointmentCommands {
  const navigation =
    useNavigation<ScreenProps<'AppointmentDetail'>['navigation']>();
  const { clock } = useServices();
  const actions = useActions(createAppointmentActions);
  const { askConfirmation } = useDialog();
  const askDepositOutcome = useAskDepositOutcome();
  const runAction = useRunAction();
  const { id } = appointment;
  const { detail, outcomeConfirmations, outcomeNotices, deleteConfirmation } =
    appointmentMessages;

  return {
    async closeAppointment(status) {
      const isCancellation = status === 'cancelled';
      const needsConfirmation =
        isCancellation || appointment.startAt > clock.getNow();
      if (
        needsConfirmation &&
        !(await askConfirmation({
          ...outcomeConfirmations[status],
          isDestructive: status !== 'done',
        }))
      ) {
        return;
      }
      const outcome = await askDepositOutcome(appointment, status);
      if (!outcome) {
        return;
      }
      const isClosed = await runAction(
        () => actions.closeAppointment(id, outcome),
        {
          success: outcomeNotices[status],
        },
      );
      if (isClosed) {
        navigation.setParams({
          offeredMessageKind: isCancellation ? 'cancellation' : undefined,
        });
      }
    },

    confirmAppointment: () =>
      runAction(() => actions.confirmAppointment(id), {
        success: detail.confirmed,
      }),

    async reopenAppointment() {
      const isReopened = await runAction(() => actions.reopenAppointment(id), {
        success: detail.reopened,
      });
      if (isReopened) {
        navigation.setParams({ offeredMessageKind: undefined });
      }
    },

    async deleteAppointment() {
      if (
        await askConfirmation({ ...deleteConfirmation, isDestructive: true })
      ) {
        await runAction(() => actions.deleteAppointment(id), {
          success: detail.deleted,
        });
      }
    },

    editAppointment: () =>
      navigation.navigate('AppointmentEditor', { appointmentId: id }),
    rescheduleAppointment: () =>
      navigation.navigate('AppointmentEditor', {
        appointmentId: id,
        isRescheduling: true,
      }),
    bookNextAppointment: () =>
      navigation.navigate('AppointmentEditor', { previousAppointmentId: id }),
  };
}
