import {
  MAX_ASSESSMENT_PHOTO_COUNTS,
  type AssessmentType,
  type Asset,
  type Position,
} from '@standfast/domain';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetLoader } from '../../components/assets/AssetLoader';
import { DraftFormScreen } from '../../components/drafts/DraftFormScreen';
import { FieldError } from '../../components/forms/FieldError';
import { RecordLoader } from '../../components/layout/RecordLoader';
import type { AssessmentDraft } from '../../database/assessment-drafts';
import { useEvent } from '../../hooks/account';
import {
  useAssessmentEditor,
  useDraftState,
} from '../../hooks/assessment-editor';
import { useAsset } from '../../hooks/assets';
import { usePhotoCapture } from '../../hooks/photos';
import type { MainStackParams } from '../../navigation/routes';
import type { AssessmentEditor } from '../../services/assessments/assessment-editor';
import { EventField } from './EventField';
import type { AssessmentFieldsProps } from './field-props';
import { OrphanedDraftScreen } from './OrphanedDraftScreen';
import { PositionField } from './PositionField';
import { PositionStatus } from './PositionStatus';
import { SaveAssessmentButton } from './SaveAssessmentButton';
import { useDraftLocationRequest } from './useDraftLocationRequest';

interface AssessmentFormProps {
  asset: Asset;
  editor: AssessmentEditor;
  pickedPosition: Position | undefined;
  Fields: ComponentType<AssessmentFieldsProps>;
}

function AssessmentForm({
  asset,
  editor,
  pickedPosition,
  Fields,
}: AssessmentFormProps): ReactNode {
  const { t } = useTranslation();
  const { draft, errors } = useDraftState(editor, asset);
  const isEventActive = useEvent(draft.eventId)?.status === 'active';
  const capture = usePhotoCapture(
    MAX_ASSESSMENT_PHOTO_COUNTS[draft.type] - draft.photos.length,
    editor.addPhoto,
  );
  const { requestFix, status: locationStatus } = useDraftLocationRequest(
    fix => void editor.setInitialPosition(fix),
  );
  const [submitCount, setSubmitCount] = useState(0);
  const visibleErrors = submitCount > 0 && errors ? errors : {};

  useEffect(() => requestFix(), [requestFix]);

  useEffect(() => {
    if (pickedPosition) {
      void editor.updateDraft({
        position: { ...pickedPosition, accuracyMetres: null },
      });
    }
  }, [editor, pickedPosition]);

  function updateDraft(changes: Partial<AssessmentDraft>): void {
    void editor.updateDraft(changes);
  }

  function validateForm(): boolean {
    setSubmitCount(count => count + 1);
    return errors === null && isEventActive;
  }

  return (
    <DraftFormScreen
      title={t(`assessment.types.${draft.type}.label`)}
      subject={asset.name}
      editor={editor}
      isCapturing={capture.isCapturing}
      submitCount={submitCount}
      footer={
        <>
          <PositionStatus
            asset={asset}
            assessmentType={draft.type}
            position={draft.position}
            locationStatus={locationStatus}
          />
          {visibleErrors.position !== undefined && (
            <FieldError message={visibleErrors.position} />
          )}
          <SaveAssessmentButton
            asset={asset}
            editor={editor}
            isBusy={capture.isCapturing}
            validateForm={validateForm}
          />
        </>
      }
    >
      <Fields
        draft={draft}
        errors={visibleErrors}
        capture={capture}
        onChange={updateDraft}
        onRemovePhoto={photoId => void editor.removePhoto(photoId)}
      />
      <PositionField
        position={draft.position}
        onChange={position => updateDraft({ position })}
      />
      <EventField
        eventId={draft.eventId}
        onChange={eventId => updateDraft({ eventId })}
      />
    </DraftFormScreen>
  );
}

/** What both types of assessment share: the draft, position, event and checks on saving. */
export function AssessmentFormScreen({
  type,
  params: { assetId, eventId, pickedPosition },
  Fields,
}: {
  type: AssessmentType;
  params: MainStackParams['RapidAssessment'];
  Fields: ComponentType<AssessmentFieldsProps>;
}): ReactNode {
  const { t } = useTranslation();
  const editorQuery = useAssessmentEditor({ assetId, eventId, type });
  const isAssetMissing = useAsset(assetId).data === null;
  if (editorQuery.data && isAssetMissing) {
    return <OrphanedDraftScreen editor={editorQuery.data} />;
  }
  return (
    <RecordLoader
      title={t(`assessment.types.${type}.label`)}
      query={editorQuery}
    >
      {editor => (
        <AssetLoader assetId={assetId}>
          {asset => (
            <AssessmentForm
              asset={asset}
              editor={editor}
              pickedPosition={pickedPosition}
              Fields={Fields}
            />
          )}
        </AssetLoader>
      )}
    </RecordLoader>
  );
}
