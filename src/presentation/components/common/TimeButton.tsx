import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import type { TimeOfDay } from '../../../domain/entities/time';
import { commonMessages } from '../../i18n/commonMessages';
import { formatTimeOfDay } from '../../i18n/dateFormats';
import { useAppState, useServices } from '../../store/storeContext';
import { Button } from './Button';
import { PickerButton } from './PickerButton';
import { Sheet } from './Sheet';

interface TimeButtonProps {
  label: string;
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
  isInvalid?: boolean;
}

export const TimeButton = ({
  label,
  value,
  onChange,
  isInvalid,
}: TimeButtonProps): ReactNode => {
  const { timePicker } = useServices();
  const locale = useAppState(state => state.locale);
  // Undefined while the picker is closed.
  const [draftTime, setDraftTime] = useState<TimeOfDay>();

  const handleClose = (): void => setDraftTime(undefined);

  const handleSelect = (time: TimeOfDay): void => {
    handleClose();
    onChange(time);
  };

  const renderPicker = (time: TimeOfDay): ReactNode => {
    const pickerProps = {
      value: time,
      uses24HourClock: locale.uses24HourClock,
      onDismiss: handleClose,
    };
    if (timePicker.presentation === 'dialog') {
      return <timePicker.View {...pickerProps} onChange={handleSelect} />;
    }
    return (
      <Sheet title={label} onClose={handleClose}>
        <timePicker.View {...pickerProps} onChange={setDraftTime} />
        <Button
          label={commonMessages.done}
          onPress={() => handleSelect(time)}
        />
      </Sheet>
    );
  };

  return (
    <>
      <PickerButton
        label={label}
        icon={Clock}
        value={formatTimeOfDay(value, locale)}
        isInvalid={isInvalid}
        hasChevron={false}
        onPress={() => setDraftTime(value)}
      />
      {draftTime !== undefined && renderPicker(draftTime)}
    </>
  );
};
