import type { ReactNode } from 'react';
import { WrappingRow } from '../layout/WrappingRow';
import { Chip } from './Chip';
import type { Option } from './OptionList';
import { toggleValue } from './toggle-value';

interface CheckboxChipsProps<Value> {
  options: Option<Value>[];
  selectedValues: Value[];
  onChange: (selectedValues: Value[]) => void;
}

export function CheckboxChips<Value extends string>({
  options,
  selectedValues,
  onChange,
}: CheckboxChipsProps<Value>): ReactNode {
  return (
    <WrappingRow>
      {options.map(({ value, label }) => {
        const isSelected = selectedValues.includes(value);
        return (
          <Chip
            key={value}
            role="checkbox"
            icon={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            label={label}
            isSelected={isSelected}
            onPress={() => onChange(toggleValue(selectedValues, value))}
          />
        );
      })}
    </WrappingRow>
  );
}
