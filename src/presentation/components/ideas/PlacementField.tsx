import PersonStanding from 'lucide-react-native/icons/person-standing';
import { useState, type ReactNode } from 'react';
import type { FieldBinding } from '../../hooks/useEditorForm';
import { placementMessages } from '../../i18n/placementMessages';
import { Field } from '../common/Field';
import { PickerButton } from '../common/PickerButton';
import { PlacementSheet } from './PlacementSheet';

export const PlacementField = ({
  value,
  onChange,
  error,
}: FieldBinding<string | undefined>): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={placementMessages.label} error={error}>
      <PickerButton
        label={placementMessages.label}
        icon={PersonStanding}
        value={value}
        placeholder={placementMessages.placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PlacementSheet
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
};
