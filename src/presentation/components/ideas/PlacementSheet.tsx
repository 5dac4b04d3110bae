import { useState, type ReactNode } from 'react';
import type { FieldBinding } from '../../hooks/useEditorForm';
import {
  BODY_REGIONS,
  BODY_SIDES,
  findBodySide,
  formatPlacement,
  placementMessages,
  type BodySide,
} from '../../i18n/placementMessages';
import { Button } from '../common/Button';
import { OptionChips } from '../common/OptionChips';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';

const SIDE_OPTIONS = BODY_SIDES.map(side => ({ value: side, label: side }));

interface PlacementSheetProps extends FieldBinding<string | undefined> {
  onClose: () => void;
}

export const PlacementSheet = ({
  value,
  onChange,
  onClose,
}: PlacementSheetProps): ReactNode => {
  const valueSide = findBodySide(value);
  const [side, setSide] = useState(valueSide ?? BODY_SIDES[0]);

  const handleSideChange = (nextSide: BodySide): void => {
    setSide(nextSide);
    if (value && valueSide) {
      onChange(value.replace(valueSide, nextSide));
    }
  };

  const handleSelect = (placement?: string): void => {
    onChange(placement);
    onClose();
  };

  return (
    <Sheet title={placementMessages.label} onClose={onClose}>
      <SegmentedControl
        options={SIDE_OPTIONS}
        value={side}
        onChange={handleSideChange}
      />
      {BODY_REGIONS.map(({ name, parts }) => (
        <Section key={name} title={name}>
          <OptionChips
            options={parts.map(part => ({
              value: formatPlacement(part, side),
              label: part,
            }))}
            selectedValues={[value]}
            onPress={handleSelect}
          />
        </Section>
      ))}
      {value !== undefined && (
        <Button
          label={placementMessages.clear}
          variant="text"
          onPress={() => handleSelect(undefined)}
        />
      )}
    </Sheet>
  );
};
