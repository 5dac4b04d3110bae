import Bandage from 'lucide-react-native/icons/bandage';
import { useState, type ReactNode } from 'react';
import type { FieldBinding } from '../../hooks/useEditorForm';
import { planMessages } from '../../i18n/planMessages';
import { Field } from '../common/Field';
import { MenuSheet } from '../common/MenuSheet';
import { PickerButton } from '../common/PickerButton';

const DAY_COUNTS = [undefined, 1, 2, 3, 4, 5, 6, 7];

interface DressingFieldProps extends FieldBinding<number | undefined> {
  hint: string;
}

export const DressingField = ({
  hint,
  value,
  onChange,
}: DressingFieldProps): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  const { dressing, formatDressing } = planMessages.editor;
  return (
    <Field label={dressing} hint={hint}>
      <PickerButton
        label={dressing}
        icon={Bandage}
        value={formatDressing(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={dressing}
          items={DAY_COUNTS.map(dayCount => ({
            title: formatDressing(dayCount),
            isSelected: dayCount === value,
            onPress: () => onChange(dayCount),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
};
