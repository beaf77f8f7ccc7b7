import { MAX_INTERVAL_MONTHS, MIN_INTERVAL_MONTHS } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../components/forms/TextField';
import { useControlledField } from '../../components/forms/useControlledField';
import { RadioChips } from '../../components/selection/RadioChips';
import { spacing } from '../../config/theme';
import type { ScheduleFormControl } from './schedule-form-schema';

const PRESET_INTERVALS = ['1', '3', '12'] as const;

export function IntervalField({
  control,
}: {
  control: ScheduleFormControl;
}): ReactNode {
  const { t } = useTranslation();
  const { value, onChange, error } = useControlledField({
    control,
    name: 'intervalMonths',
  });
  return (
    <View style={styles.field}>
      <TextField
        label={t('schedules.interval')}
        hint={t('schedules.intervalHint', {
          minimum: MIN_INTERVAL_MONTHS,
          maximum: MAX_INTERVAL_MONTHS,
        })}
        inputMode="numeric"
        value={value}
        onChangeText={onChange}
        error={error}
      />
      <RadioChips
        label={t('schedules.interval')}
        options={PRESET_INTERVALS.map(interval => ({
          value: interval,
          label: t(`schedules.intervalPresets.${interval}`),
        }))}
        selectedValue={value}
        onSelect={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
