import { isSaferRating, type Asset } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { AssetStatusBanner } from '../../components/assets/AssetStatusBanner';
import { Button } from '../../components/Button';
import { SiteWarnings } from '../../components/ratings/SiteWarnings';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSheetState } from '../../components/sheets/useSheetState';
import { useAction } from '../../hooks/actions';
import { useDraftState } from '../../hooks/assessment-editor';
import { useSyncFailure } from '../../hooks/sync';
import { useAppNavigation } from '../../navigation/routes';
import type { AssessmentEditor } from '../../services/assessments/assessment-editor';

interface SaveAssessmentButtonProps {
  asset: Asset;
  editor: AssessmentEditor;
  isBusy: boolean;
  /** Shows the form's errors, and returns true when it has none. */
  validateForm: () => boolean;
}

/** Asks first when saving would drop a warning or make the asset look safer. */
export function SaveAssessmentButton({
  asset,
  editor,
  isBusy,
  validateForm,
}: SaveAssessmentButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const syncFailure = useSyncFailure();
  const { draft, newWarnings, addNewWarnings } = useDraftState(editor, asset);
  const saferRatingSheet = useSheetState();
  const newWarningsSheet = useSheetState();

  const submitDraft = useAction(async () => {
    await editor.submitDraft();
    Toast.show({
      type: 'success',
      text1: t('assessment.saved.title'),
      text2: t(
        syncFailure ? 'assessment.saved.queued' : 'assessment.saved.sending',
      ),
    });
    navigation.popTo('AssetDetail', { assetId: asset.id });
  });

  /** Clearing `observation` timestamps the assessment now, so that it supersedes the rating on the sheet. */
  function confirmSaferRating(): void {
    void editor.updateDraft({ observation: null });
    submitDraft.mutate();
  }

  function saveAssessment(): void {
    if (!validateForm()) {
      return;
    }
    if (newWarnings) {
      newWarningsSheet.openSheet();
    } else if (
      draft.rating &&
      isSaferRating(draft.rating, asset.latestRating)
    ) {
      saferRatingSheet.openSheet();
    } else {
      submitDraft.mutate();
    }
  }

  return (
    <>
      <Button
        label={t('assessment.save')}
        isBusy={isBusy || submitDraft.isPending || submitDraft.isSuccess}
        onPress={saveAssessment}
      />
      <ConfirmSheet
        state={newWarningsSheet}
        title={t('assessment.newWarnings.title')}
        message={t('assessment.newWarnings.message')}
        confirmLabel={t('assessment.newWarnings.add')}
        onConfirm={addNewWarnings}
      >
        {newWarnings && <SiteWarnings {...newWarnings} />}
      </ConfirmSheet>
      {draft.rating && (
        <ConfirmSheet
          state={saferRatingSheet}
          title={t('assessment.safer.title')}
          message={t('assessment.safer.message')}
          confirmLabel={t('assessment.safer.confirm', {
            rating: t(`ratings.${draft.rating}.label`),
          })}
          cancelLabel={t('common.keepEditing')}
          onConfirm={confirmSaferRating}
        >
          <AssetStatusBanner asset={asset} />
        </ConfirmSheet>
      )}
    </>
  );
}
