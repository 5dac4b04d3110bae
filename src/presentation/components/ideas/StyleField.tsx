import Palette from 'lucide-react-native/icons/palette';
import { useState, type ReactNode } from 'react';
import type { FieldBinding } from '../../hooks/useEditorForm';
import { TATTOO_STYLES, styleMessages } from '../../i18n/styleMessages';
import { Field } from '../common/Field';
import { MenuSheet } from '../common/MenuSheet';
import { PickerButton } from '../common/PickerButton';

export const StyleField = ({
  value,
  onChange,
  error,
}: FieldBinding<string | undefined>): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedStyle = TATTOO_STYLES.find(({ name }) => name === value);
  const items = [
    {
      title: styleMessages.undecided,
      isSelected: value === undefined,
      onPress: () => onChange(undefined),
    },
    ...TATTOO_STYLES.map(({ name, explanation }) => ({
      title: name,
      subtitle: explanation,
      isSelected: name === value,
      onPress: () => onChange(name),
    })),
  ];

  return (
    <Field
      label={styleMessages.label}
      hint={selectedStyle?.explanation}
      error={error}
    >
      <PickerButton
        label={styleMessages.label}
        icon={Palette}
        value={value}
        placeholder={styleMessages.placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={styleMessages.label}
          items={items}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
};
