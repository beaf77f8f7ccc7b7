import { MAX_RECOMMENDED_ACTION_COUNT } from '@standfast/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormField } from '../../components/forms/FormField';
import { TextField } from '../../components/forms/TextField';
import { IconButton } from '../../components/IconButton';
import type { DraftFieldProps } from './field-props';

/** Each input edits the draft directly, so no text is waiting for an Add button when the form is saved. */
export function RecommendedActionFields({
  draft,
  errors,
  onChange,
}: DraftFieldProps): ReactNode {
  const { t } = useTranslation();
  const [addedIndex, setAddedIndex] = useState<number>();
  const actions =
    draft.recommendedActions.length > 0 ? draft.recommendedActions : [''];

  function addAction(): void {
    setAddedIndex(actions.length);
    onChange({ recommendedActions: [...actions, ''] });
  }

  function editAction(editedIndex: number, text: string): void {
    onChange({
      recommendedActions: actions.map((action, index) =>
        index === editedIndex ? text : action,
      ),
    });
  }

  function removeAction(removedIndex: number): void {
    onChange({
      recommendedActions: actions.filter((_, index) => index !== removedIndex),
    });
  }

  return (
    <>
      <FormField
        label={t('assessment.actions.title')}
        hint={t('common.optional')}
      >
        <AppText variant="caption">{t('assessment.actions.hint')}</AppText>
      </FormField>
      {actions.map((action, index) => (
        <TextField
          key={index}
          label={t('assessment.actions.numbered', { number: index + 1 })}
          placeholder={t('assessment.actions.placeholder')}
          autoFocus={index === addedIndex}
          multiline
          submitBehavior="blurAndSubmit"
          value={action}
          error={errors[`recommendedActions.${index}`]}
          onChangeText={text => editAction(index, text)}
          trailing={
            (action !== '' || actions.length > 1) && (
              <IconButton
                variant="plain"
                icon="trash-can-outline"
                label={t('assessment.actions.remove', { number: index + 1 })}
                onPress={() => removeAction(index)}
              />
            )
          }
        />
      ))}
      {actions.length < MAX_RECOMMENDED_ACTION_COUNT ? (
        <Button
          variant="secondary"
          icon="plus"
          label={t('assessment.actions.add')}
          onPress={addAction}
        />
      ) : (
        <AppText variant="caption">
          {t('assessment.actions.limit', {
            maxCount: MAX_RECOMMENDED_ACTION_COUNT,
          })}
        </AppText>
      )}
    </>
  );
}
