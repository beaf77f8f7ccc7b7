import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, typography } from '../../config/theme';
import type { Option } from '../selection/OptionList';
import { OptionSheet } from '../sheets/OptionSheet';
import { useSheetState } from '../sheets/useSheetState';
import type { ChoiceFieldProps } from './ControlledChipField';
import { FormField } from './FormField';
import { inputStyles } from './input-styles';
import { SelectBox } from './SelectBox';
import { useControlledField } from './useControlledField';

interface OptionPickerProps {
  label: string;
  options: Option<string>[];
  selectedOption: Option<string> | undefined;
  isInvalid: boolean;
  onChange: (value: string) => void;
}

function DropdownPicker({
  label,
  options,
  selectedOption,
  isInvalid,
  onChange,
}: OptionPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      style={[inputStyles.box, styles.box, isInvalid && inputStyles.invalid]}
    >
      <Picker
        // The library does not pass `aria-label` to the native view.
        accessibilityLabel={label}
        mode="dropdown"
        selectedValue={selectedOption?.value ?? ''}
        onValueChange={value => onChange(value)}
        dropdownIconColor={colors.textSecondary}
        style={[styles.text, styles.picker]}
      >
        {[{ value: '', label: t('common.choose') }, ...options].map(option => (
          <Picker.Item
            key={option.value}
            label={option.label}
            value={option.value}
            style={styles.text}
          />
        ))}
      </Picker>
    </View>
  );
}

function SheetPicker({
  label,
  options,
  selectedOption,
  isInvalid,
  onChange,
}: OptionPickerProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheetState();
  return (
    <>
      <SelectBox
        label={label}
        value={selectedOption?.label ?? t('common.choose')}
        isInvalid={isInvalid}
        onPress={sheet.openSheet}
      />
      <OptionSheet
        state={sheet}
        title={label}
        options={options}
        selectedValue={selectedOption?.value}
        onSelect={onChange}
      />
    </>
  );
}

/** A choice of one from many options. */
export function ControlledPickerField<Values extends FieldValues, Output>({
  label,
  options,
  ...controlProps
}: ChoiceFieldProps<Values, Output>): ReactNode {
  const { value, onChange, error } = useControlledField(controlProps);
  // On iOS, `Picker` is an inline wheel, and a drag to scroll the form would change its value.
  const OptionPicker = Platform.OS === 'ios' ? SheetPicker : DropdownPicker;
  return (
    <FormField label={label} error={error}>
      <OptionPicker
        label={label}
        options={options}
        selectedOption={options.find(option => option.value === value)}
        isInvalid={error !== undefined}
        onChange={onChange}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: spacing.sm + spacing.xxs },
  text: { ...typography.input, color: colors.text },
  picker: {
    minHeight: sizes.button - 2,
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
});
