import type { ReactNode } from 'react';
import { REMINDER_OFFSETS_MIN } from '../../../domain/entities/appointment';
import { reminderMessages } from '../../i18n/reminderMessages';
import { OptionChips } from '../common/OptionChips';

const OFFSET_OPTIONS = REMINDER_OFFSETS_MIN.map(value => ({
  value,
  label: reminderMessages.formatOffset(value),
}));

interface OffsetChipsProps {
  offsetsMin: number[];
  onToggle: (offsetMin: number) => void;
}

export const OffsetChips = ({
  offsetsMin,
  onToggle,
}: OffsetChipsProps): ReactNode => (
  <OptionChips
    role="checkbox"
    options={OFFSET_OPTIONS}
    selectedValues={offsetsMin}
    onPress={onToggle}
  />
);
