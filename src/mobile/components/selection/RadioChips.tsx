import type { ReactNode } from 'react';
import { WrappingRow } from '../layout/WrappingRow';
import { Chip } from './Chip';
import type { Option } from './OptionList';

interface RadioChipsProps<Value> {
  /** The group's accessibility label. */
  label: string;
  options: Option<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

export function RadioChips<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: RadioChipsProps<Value>): ReactNode {
  return (
    <WrappingRow role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </WrappingRow>
  );
}
