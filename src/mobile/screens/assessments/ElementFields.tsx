import {
  BUILDING_ELEMENTS,
  CONDITIONS,
  MAX_ASSESSMENT_PHOTO_COUNTS,
  type BuildingElement,
} from '@standfast/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormField } from '../../components/forms/FormField';
import { NumberChoice } from '../../components/forms/NumberChoice';
import { TextField } from '../../components/forms/TextField';
import { IconTile } from '../../components/IconTile';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/ListRow';
import { PhotoField } from '../../components/photos/PhotoField';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../config/theme';
import type { ElementDraft } from '../../database/assessment-drafts';
import { ELEMENT_ICONS } from './element-styles';
import type { AssessmentFieldsProps } from './field-props';

/** One element's condition, and on request its note and photos. */
export function ElementFields({
  element,
  draft: { elements, photos },
  errors,
  capture,
  onChange,
  onRemovePhoto,
}: AssessmentFieldsProps & { element: BuildingElement }): ReactNode {
  const { t } = useTranslation();
  const { condition, note } = elements[element];
  const [isExpanded, setIsExpanded] = useState(
    note !== '' || photos.some(photo => photo.element === element),
  );
  const name = t(`elements.${element}.label`);
  const index = BUILDING_ELEMENTS.indexOf(element);

  function updateElement(changes: Partial<ElementDraft>): void {
    onChange({
      elements: { ...elements, [element]: { condition, note, ...changes } },
    });
  }

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <ListRow
        title={name}
        subtitle={t(`elements.${element}.examples`)}
        leading={
          <IconTile
            icon={ELEMENT_ICONS[element]}
            tone={condition === null ? 'grey' : 'blue'}
          />
        }
        trailing={
          condition !== null && (
            <TextButton
              label={t('common.clear')}
              onPress={() => updateElement({ condition: null })}
            />
          )
        }
      />
      <View style={styles.fields}>
        <FormField
          label={t('assessment.elements.condition')}
          hint={t(
            condition === null
              ? 'assessment.elements.notInspected'
              : `conditions.${condition}.label`,
          )}
          error={
            errors[`elements.${index}.condition`] &&
            t('assessment.elements.conditionRequired', { element: name })
          }
        >
          <NumberChoice
            label={t('assessment.elements.conditionOf', { element: name })}
            options={CONDITIONS}
            value={condition}
            describeOption={option => t(`conditions.${option}.label`)}
            getCaption={option => t(`conditions.${option}.caption`)}
            onChange={value => updateElement({ condition: value })}
          />
        </FormField>
        {isExpanded ? (
          <>
            <TextField
              label={t('assessment.elements.noteOf', { element: name })}
              placeholder={t('assessment.notePlaceholder')}
              multiline
              value={note}
              error={errors[`elements.${index}.note`]}
              onChangeText={text => updateElement({ note: text })}
            />
            <PhotoField
              photos={photos}
              element={element}
              maxCount={MAX_ASSESSMENT_PHOTO_COUNTS.detailed}
              capture={capture}
              onRemove={onRemovePhoto}
            />
          </>
        ) : (
          <TextButton
            label={t('assessment.elements.addDetails')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  fields: { gap: spacing.lg },
});
