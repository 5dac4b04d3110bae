import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { AppointmentFile } from '../../../domain/appointmentFiles/appointmentFile';
import type { ImportPreview } from '../../../domain/appointmentFiles/previewImport';
import { useRunAction } from '../../hooks/useRunAction';
import { appointmentFileMessages } from '../../i18n/appointmentFileMessages';
import type { ScreenProps } from '../../navigation/routes';
import { createAppointmentFileActions } from '../../store/appointmentFileActions';
import { useActions, useAppState } from '../../store/storeContext';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

interface ImportFooterProps {
  file: AppointmentFile;
  preview: ImportPreview;
}

export const ImportFooter = ({
  file,
  preview: { appointment, match },
}: ImportFooterProps): ReactNode => {
  const navigation =
    useNavigation<ScreenProps<'ImportAppointmentFile'>['navigation']>();
  const isOnboarded = useAppState(state => state.data.settings.onboarded);
  const { importAppointmentFile } = useActions(createAppointmentFileActions);
  const runAction = useRunAction();
  const [isSaving, setIsSaving] = useState(false);
  const messages = appointmentFileMessages.import;

  const leavePreview = (): void => {
    // The user can close the preview during the save; `replace` would then remove the screen below.
    if (!navigation.isFocused()) {
      return;
    }
    if (isOnboarded) {
      navigation.replace('AppointmentDetail', {
        appointmentId: appointment.id,
      });
    } else {
      navigation.goBack();
    }
  };

  const handleImport = async (): Promise<void> => {
    const savedNotice = match ? messages.updated : messages.added;
    setIsSaving(true);
    const isSaved = await runAction(
      () => importAppointmentFile(file, appointment.id),
      { success: isOnboarded ? savedNotice : messages.savedBeforeOnboarding },
    );
    setIsSaving(false);
    if (isSaved) {
      leavePreview();
    }
  };

  if (!match) {
    return (
      <Button label={messages.add} isBusy={isSaving} onPress={handleImport} />
    );
  }
  const isUpdate = match.kind === 'update';
  return (
    <ButtonRow>
      <Button
        label={messages.keep}
        variant={isUpdate ? 'secondary' : 'primary'}
        onPress={leavePreview}
      />
      <Button
        label={messages.overwrite}
        variant={isUpdate ? 'primary' : 'secondary'}
        isBusy={isSaving}
        onPress={handleImport}
      />
    </ButtonRow>
  );
};
