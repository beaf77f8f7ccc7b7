import type { LessonFields } from '@standfast/domain';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/forms/TextField';
import { useControlledField } from '../../components/forms/useControlledField';
import { WrappingRow } from '../../components/layout/WrappingRow';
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
        placeholder={t('lessons.categoryExample')}
        value={value}
        error={error}
        onChangeText={onChange}
      />
      <WrappingRow role="radiogroup" aria-label={t('lessons.categoryOptions')}>
        {options.map(option => (
          <Chip
            key={option}
            role="radio"
            label={option}
            isSelected={isSameCategory(option, value)}
            onPress={() => onChange(option)}
          />
        ))}
      </WrappingRow>
    </>
  );
}
