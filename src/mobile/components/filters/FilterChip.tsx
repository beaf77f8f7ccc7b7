import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Chip } from '../selection/Chip';
import { OptionList, type Option } from '../selection/OptionList';
import { toggleValue } from '../selection/toggle-value';
import { Sheet } from '../sheets/Sheet';
import { useSheetState } from '../sheets/useSheetState';

interface FilterChipProps<Value> {
  title: string;
  options: Option<Value>[];
  values: Value[] | undefined;
  onChange: (values: Value[]) => void;
}

/** A chip that opens a sheet of checkboxes. Changes apply at once. */
export function FilterChip<Value>({
  title,
  options,
  values = [],
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheetState();
  const firstLabel =
    options.find(option => values.includes(option.value))?.label ?? title;
  return (
    <>
      <Chip
        role="button"
        label={
          values.length > 1 ? `${firstLabel} +${values.length - 1}` : firstLabel
        }
        isSelected={values.length > 0}
        onPress={sheet.openSheet}
      />
      <Sheet
        state={sheet}
        title={title}
        action={
          values.length > 0
            ? { label: t('common.clear'), onPress: () => onChange([]) }
            : undefined
        }
      >
        <OptionList
          role="checkbox"
          options={options}
          selectedValues={values}
          onPress={value => onChange(toggleValue(values, value))}
        />
        <Button label={t('common.done')} onPress={sheet.closeSheet} />
      </Sheet>
    </>
  );
}
