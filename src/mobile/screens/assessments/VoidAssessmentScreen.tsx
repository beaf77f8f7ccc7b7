import {
  voidInputSchema,
  type Asset,
  type VoidInput,
  type VoidResult,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { AppText } from '../../components/AppText';
import { AssetStatusBanner } from '../../components/assets/AssetStatusBanner';
import { ControlledTextField } from '../../components/forms/ControlledTextField';
import { OnlineFormScreen } from '../../components/forms/OnlineFormScreen';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { ListRow } from '../../components/ListRow';
import { RatingPill } from '../../components/ratings/RatingPill';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSheetState } from '../../components/sheets/useSheetState';
import type { AssessmentEntry } from '../../database/assessments';
import { useTerritoryCalendar } from '../../hooks/account';
import { useVoidAssessment, useVoidPreview } from '../../hooks/assessments';
import { useCurrentRating } from '../../hooks/assets';
import { useValidatedForm } from '../../hooks/forms';
import { useUserName } from '../../hooks/local-queries';
import { formatTimestamp, joinDetails } from '../../locales/formatters';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import type { VoidPreview } from '../../services/assessments/void-assessment';
import { AssessmentLoader } from './AssessmentLoader';
import { VoidConsequences } from './VoidConsequences';

interface VoidTarget {
  asset: Asset;
  assessment: AssessmentEntry;
}

function VoidForm({
  asset,
  assessment,
  preview,
}: VoidTarget & { preview: VoidPreview }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const calendar = useTerritoryCalendar();
  const assessorName = useUserName(assessment.assessorId);
  const currentRating = useCurrentRating(asset);
  const saferRatingSheet = useSheetState();
  const voidAssessment = useVoidAssessment(assessment.id);
  const { control, formState, getValues, handleSubmit } = useValidatedForm(
    voidInputSchema,
    { reason: '' },
  );

  function submitReason(input: VoidInput): void {
    if (preview.isSafer) {
      saferRatingSheet.openSheet();
    } else {
      voidAssessment.mutate(input);
    }
  }

  function closeForm(result: VoidResult): void {
    Toast.show({
      type: 'success',
      text1: t('voiding.done'),
      text2: result.asset.name,
    });
    navigation.goBack();
  }

  return (
    <OnlineFormScreen
      title={t('voiding.action')}
      subtitle={asset.name}
      submitLabel={t('voiding.action')}
      isDestructive
      formState={formState}
      mutation={voidAssessment}
      onSubmit={handleSubmit(submitReason)}
      onSaved={closeForm}
    >
      <ListCard>
        <ListRow
          title={t(`assessment.types.${assessment.type}.label`)}
          subtitle={joinDetails(
            assessorName,
            formatTimestamp(t, assessment.capturedAt, calendar),
          )}
          leading={<IconTile icon="clipboard-text-outline" />}
        >
          <RatingPill rating={assessment.rating} />
        </ListRow>
      </ListCard>
      <AppText variant="caption">{t('voiding.explanation')}</AppText>
      <VoidConsequences
        asset={asset}
        assessmentId={assessment.id}
        preview={preview}
      />
      <ControlledTextField
        control={control}
        name="reason"
        label={t('voiding.reason')}
        placeholder={t('voiding.reasonPlaceholder')}
        multiline
      />
      <ConfirmSheet
        state={saferRatingSheet}
        title={t('voiding.confirm.title')}
        message={t('voiding.confirm.message', { rating: currentRating.label })}
        confirmLabel={t('voiding.confirm.action')}
        isDestructive
        onConfirm={() => voidAssessment.mutate(getValues())}
      >
        <AssetStatusBanner asset={preview.nextAsset} />
      </ConfirmSheet>
    </OnlineFormScreen>
  );
}

function VoidPreviewLoader(target: VoidTarget): ReactNode {
  const { t } = useTranslation();
  const previewQuery = useVoidPreview(target.asset, target.assessment.id);
  return (
    <RecordLoader title={t('voiding.action')} query={previewQuery}>
      {preview => <VoidForm {...target} preview={preview} />}
    </RecordLoader>
  );
}

export function VoidAssessmentScreen({
  route,
}: ScreenProps<'VoidAssessment'>): ReactNode {
  return (
    <AssessmentLoader {...route.params}>
      {(assessment, asset) => (
        <VoidPreviewLoader asset={asset} assessment={assessment} />
      )}
    </AssessmentLoader>
  );
}
