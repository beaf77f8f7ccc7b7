import type { LessonFields } from '@standfast/domain';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';
import { useControlledField } from '../../components/forms/useControlledField';
import { RadioChips } from '../../components/selection/RadioChips';
import { isSameCategory } from './lesson-categories';

export function CategoryField({
  control,
  options,
}: {
  control: Control<LessonFields>;
  options: string[];
}): ReactNode {
  const { t } = useTranslation();
  const { value, onChange, error } = useControlledField({
    control,
    name: 'category',
  });
  return (
    <>
      <TextField
        label={t('lessons.category')}
        placeholder={t('lessons.categoryPlaceholder')}
        value={value}
        error={error}
        onChangeText={onChange}
      />
      <RadioChips
        label={t('lessons.categoryOptions')}
        options={options.map(option => ({ value: option, label: option }))}
        selectedValue={options.find(option => isSameCategory(option, value))}
        onSelect={onChange}
      />
    </>
  );
}
