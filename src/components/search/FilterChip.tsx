import { useState } from 'react';
import { Chip } from '../common/Chip';
import { OptionSheet, type Option } from '../common/OptionSheet';

interface FilterChipProps<Value> {
  name: string;
  /** The label of the option that removes the filter. */
  unfilteredLabel: string;
  options: Option<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value | null) => void;
}

export function FilterChip<Value>({
  name,
  unfilteredLabel,
  options,
  selectedValue,
  onSelect,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === selectedValue);
  const unfilteredOption: Option<null> = {
    value: null,
    label: unfilteredLabel,
    iconName: options[0]?.iconName && 'apps',
  };
  return (
    <>
      <Chip
        label={selectedOption?.label ?? name}
        accessibilityLabel={`${name}: ${selectedOption?.label ?? unfilteredLabel}`}
        isSelected={selectedOption !== undefined}
        trailingIconName="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | null>
        isOpen={isOpen}
        title={name}
        options={[unfilteredOption, ...options]}
        selectedValue={selectedValue}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
