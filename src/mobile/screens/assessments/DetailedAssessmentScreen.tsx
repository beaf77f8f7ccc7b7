import { BUILDING_ELEMENTS } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/forms/TextField';
import { Divider } from '../../components/layout/Divider';
import { spacing } from '../../config/theme';
import type { ScreenProps } from '../../navigation/routes';
import { AssessmentFormScreen } from './AssessmentFormScreen';
import { ElementFields } from './ElementFields';
import type { AssessmentFieldsProps } from './field-props';
import { FindingsFields } from './FindingsFields';
import { NoteField } from './NoteField';
import { RecommendedActionFields } from './RecommendedActionFields';

function GroupHeading({
  title,
  hint,
}: {
  title: string;
  hint?: string;
}): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {hint !== undefined && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}

function DetailedFields(props: AssessmentFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { draft, errors, onChange } = props;
  return (
    <>
      <GroupHeading
        title={t('assessment.elements.title')}
        hint={t('assessment.elements.hint')}
      />
      {BUILDING_ELEMENTS.map(element => (
        <ElementFields key={element} element={element} {...props} />
      ))}

      <GroupHeading title={t('assessment.overall')} />
      <FindingsFields {...props} />
      <NoteField {...props} />

      <Divider />
      <GroupHeading title={t('assessment.repairs')} />
      <TextField
        label={t('assessment.cost.label')}
        hint={t('common.optional')}
        placeholder={t('assessment.cost.placeholder')}
        inputMode="decimal"
        value={draft.costText}
        error={errors.estCost}
        onChangeText={costText => onChange({ costText })}
      />
      <RecommendedActionFields {...props} />

      <Divider />
      <GroupHeading title={t('assessment.visit')} />
    </>
  );
}

export function DetailedAssessmentScreen({
  route,
}: ScreenProps<'DetailedAssessment'>): ReactNode {
  return (
    <AssessmentFormScreen
      type="detailed"
      params={route.params}
      Fields={DetailedFields}
    />
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs },
});
