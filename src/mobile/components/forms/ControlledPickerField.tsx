import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, typography } from '../../config/theme';
import type { ChoiceFieldProps } from './ControlledChipField';
import { FormField } from './FormField';
import { inputStyles } from './input-styles';
import { useControlledField } from './useControlledField';

/** Three rows of the iOS wheel. */
const WHEEL_HEIGHT = 120;

/** A choice of one from many options, in the platform's own picker. */
export function ControlledPickerField<Values extends FieldValues, Output>({
  label,
  options,
  ...controlProps
}: ChoiceFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { value, onChange, error } = useControlledField(controlProps);
  const selectedValue =
    options.find(option => option.value === value)?.value ?? '';
  return (
    <FormField label={label} error={error}>
      <View
        style={[
          inputStyles.box,
          styles.box,
          error !== undefined && inputStyles.invalid,
        ]}
      >
        <Picker
          aria-label={label}
          mode="dropdown"
          selectedValue={selectedValue}
          onValueChange={nextValue => onChange(nextValue)}
          dropdownIconColor={colors.textSecondary}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          <Picker.Item label={t('common.choose')} value="" />
          {options.map(option => (
            <Picker.Item
              key={option.value}
              label={option.label}
              value={option.value}
            />
          ))}
        </Picker>
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: spacing.sm + spacing.xxs,
  },
  picker: {
    ...typography.input,
    minHeight: sizes.button - 2,
    borderWidth: 0,
    color: colors.text,
    backgroundColor: 'transparent',
  },
  wheel: { ...typography.input, height: WHEEL_HEIGHT, color: colors.text },
});
