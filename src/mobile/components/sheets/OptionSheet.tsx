import type { PropsWithChildren, ReactNode } from 'react';
import { OptionList, type Option } from '../selection/OptionList';
import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends SheetProps {
  options: Option<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

/** A sheet of radio buttons that closes on a selection. `children` follow the options. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  children,
  ...sheetProps
}: PropsWithChildren<OptionSheetProps<Value>>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <OptionList
        role="radio"
        options={options}
        selectedValues={selectedValue === undefined ? [] : [selectedValue]}
        onPress={value => sheetProps.state.closeAndRun(() => onSelect(value))}
      />
      {children}
    </Sheet>
  );
}
