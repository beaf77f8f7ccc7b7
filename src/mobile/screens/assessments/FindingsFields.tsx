import { DAMAGE_LEVELS, HAZARDS } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/forms/FormField';
import { NumberChoice } from '../../components/forms/NumberChoice';
import { TextField } from '../../components/forms/TextField';
import { CheckboxChips } from '../../components/selection/CheckboxChips';
import type { DraftFieldProps } from './field-props';
import { RatingField } from './RatingField';

/** The rating, entry restrictions, damage level and hazards. */
export function FindingsFields({
  draft,
  errors,
  onChange,
}: DraftFieldProps): ReactNode {
  const { t } = useTranslation();
  const { rating, damageLevel } = draft;
  return (
    <>
      <RatingField
        value={rating}
        error={errors.rating}
        onChange={value => onChange({ rating: value })}
      />
      <FormField
        label={t('assessment.damageLevel')}
        hint={
          damageLevel === null
            ? t('assessment.damageScale')
            : t(`damageLevels.${damageLevel}.label`)
        }
        error={errors.damageLevel}
      >
        <NumberChoice
          label={t('assessment.damageLevel')}
          options={DAMAGE_LEVELS}
          value={damageLevel}
          describeOption={level => t(`damageLevels.${level}.label`)}
          onChange={value => onChange({ damageLevel: value })}
        />
      </FormField>
      {(rating === 'yellow' || rating === 'red') && (
        <TextField
          label={t('assessment.restrictionsLabel')}
          hint={t('common.optional')}
          placeholder={t('assessment.restrictionsPlaceholder')}
          multiline
          value={draft.restrictions}
          error={errors.restrictions}
          onChangeText={restrictions => onChange({ restrictions })}
        />
      )}
      <FormField label={t('assessment.hazards')}>
        <CheckboxChips
          options={HAZARDS.map(value => ({
            value,
            label: t(`hazards.${value}`),
          }))}
          selectedValues={draft.hazards}
          onChange={hazards => onChange({ hazards })}
        />
      </FormField>
    </>
  );
}
