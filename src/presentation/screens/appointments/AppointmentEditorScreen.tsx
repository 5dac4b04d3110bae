import { useMemo, useState, type ReactNode } from 'react';
import { isOpen } from '../../../domain/appointments/appointmentQueries';
import { createAppointmentDraft } from '../../../domain/appointments/newAppointmentDraft';
import type { AppointmentDraft } from '../../../domain/appointments/saveAppointment';
import { createId } from '../../../domain/common/createId';
import { findById, getChangedFields } from '../../../domain/common/records';
import { AppointmentFields } from '../../components/appointments/AppointmentFields';
import { EditorScreen } from '../../components/common/EditorScreen';
import {
  createAppointmentSchema,
  getAppointmentValues,
} from '../../forms/appointmentForm';
import { getPaymentValues } from '../../forms/paymentForm';
import { useEditorForm } from '../../hooks/useEditorForm';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import type { ScreenProps } from '../../navigation/routes';
import { createAppointmentActions } from '../../store/appointmentActions';
import { selectIsArtist } from '../../store/appState';
import { useActions, useAppState, useServices } from '../../store/storeContext';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';

export const AppointmentEditorScreen = ({
  navigation,
  route,
}: ScreenProps<'AppointmentEditor'>): ReactNode => {
  const { clock } = useServices();
  const data = useAppState(state => state.data);
  const locale = useAppState(state => state.locale);
  const isArtist = useAppState(selectIsArtist);
  const { saveAppointment } = useActions(createAppointmentActions);

  const [saved] = useState(() =>
    findById(data.appointments, route.params.appointmentId),
  );
  const [appointmentId] = useState(() => saved?.id ?? createId());
  const [initialDraft] = useState(
    () => saved ?? createAppointmentDraft(data, route.params, clock.getNow()),
  );
  const schema = useMemo(
    () => createAppointmentSchema(clock, saved),
    [clock, saved],
  );

  const current = findById(data.appointments, appointmentId);

  // A screen above the editor can change the appointment, so only edited fields are written.
  const handleSave = (draft: AppointmentDraft): Promise<void> =>
    saveAppointment(appointmentId, {
      ...(current ?? initialDraft),
      ...getChangedFields(initialDraft, draft),
    });

  const handleSaved = ({ clientId, startAt }: AppointmentDraft): void => {
    const hasClient = isArtist && clientId !== undefined;
    if (hasClient && !saved) {
      navigation.replace('AppointmentDetail', {
        appointmentId,
        offeredMessageKind: 'booking',
      });
    } else if (
      hasClient &&
      saved &&
      isOpen(saved) &&
      startAt !== saved.startAt
    ) {
      navigation.popTo('AppointmentDetail', {
        appointmentId,
        offeredMessageKind: 'reschedule',
      });
    } else {
      navigation.goBack();
    }
  };

  const form = useEditorForm({
    initialValues: getAppointmentValues(
      initialDraft,
      getPaymentValues(initialDraft, data.settings, locale),
    ),
    schema,
    onSave: ({ payment, ...draft }) => handleSave({ ...draft, ...payment }),
    onSaved: handleSaved,
  });

  const { createTitle, editTitle, rescheduleTitle } =
    appointmentMessages.editor;
  const { isRescheduling = false } = route.params;
  const savedTitle = isRescheduling ? rescheduleTitle : editTitle;
  if (saved && !current) {
    return <MissingRecordScreen title={savedTitle} />;
  }
  return (
    <EditorScreen title={saved ? savedTitle : createTitle} form={form}>
      <AppointmentFields
        form={form}
        appointmentId={appointmentId}
        savedAppointment={saved}
        isRescheduling={isRescheduling}
      />
    </EditorScreen>
  );
};
