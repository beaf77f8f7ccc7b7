import {
  MAX_ASSESSMENT_PHOTO_COUNTS,
  type Asset,
  type Position,
} from '@standfast/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetLoader } from '../../components/assets/AssetLoader';
import { DraftFormScreen } from '../../components/drafts/DraftFormScreen';
import { FieldError } from '../../components/forms/FieldError';
import { TextField } from '../../components/forms/TextField';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { PhotoField } from '../../components/photos/PhotoField';
import type { AssessmentDraft } from '../../database/assessment-drafts';
import { useEvent } from '../../hooks/account';
import { useDraftEditor, useDraftState } from '../../hooks/draft-editor';
import { useLocationRequest } from '../../hooks/location';
import { usePhotoCapture } from '../../hooks/photos';
import type { ScreenProps } from '../../navigation/routes';
import type { AssessmentEditor } from '../../services/assessments/draft-editor';
import { EventField } from './EventField';
import { FindingsFields } from './FindingsFields';
import { PositionField } from './PositionField';
import { PositionStatus } from './PositionStatus';
import { SaveAssessmentButton } from './SaveAssessmentButton';

interface RapidAssessmentFormProps {
  asset: Asset;
  editor: AssessmentEditor;
  pickedPosition: Position | undefined;
}

function RapidAssessmentForm({
  asset,
  editor,
  pickedPosition,
}: RapidAssessmentFormProps): ReactNode {
  const { t } = useTranslation();
  const { draft, errors } = useDraftState(editor, asset);
  const isEventActive = useEvent(draft.eventId)?.status === 'active';
  const capture = usePhotoCapture(
    MAX_ASSESSMENT_PHOTO_COUNTS.rapid - draft.photos.length,
    editor.addPhoto,
  );
  const { requestFix, status: locationStatus } = useLocationRequest(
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
      title={t('assessment.types.rapid.label')}
      subject={asset.name}
      editor={editor}
      submitCount={submitCount}
      footer={
        <>
          <PositionStatus
            asset={asset}
            position={draft.position}
            locationStatus={locationStatus}
          />
          {visibleErrors.position?.map(message => (
            <FieldError key={message} message={message} />
          ))}
          <SaveAssessmentButton
            asset={asset}
            editor={editor}
            isBusy={capture.isCapturing}
            validateForm={validateForm}
          />
        </>
      }
    >
      <FindingsFields
        draft={draft}
        errors={visibleErrors}
        onChange={updateDraft}
      />
      <PhotoField
        photos={draft.photos}
        maxCount={MAX_ASSESSMENT_PHOTO_COUNTS.rapid}
        capture={capture}
        onRemove={photoId => void editor.removePhoto(photoId)}
      />
      <TextField
        label={t('assessment.note')}
        hint={t('common.optional')}
        placeholder={t('assessment.noteHint')}
        multiline
        value={draft.note}
        error={visibleErrors.note?.[0]}
        onChangeText={note => updateDraft({ note })}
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

export function RapidAssessmentScreen({
  route,
}: ScreenProps<'RapidAssessment'>): ReactNode {
  const { t } = useTranslation();
  const { assetId, eventId, pickedPosition } = route.params;
  const editorQuery = useDraftEditor({ assetId, eventId });
  return (
    <RecordLoader title={t('assessment.types.rapid.label')} query={editorQuery}>
      {editor => (
        <AssetLoader assetId={assetId}>
          {asset => (
            <RapidAssessmentForm
              asset={asset}
              editor={editor}
              pickedPosition={pickedPosition}
            />
          )}
        </AssetLoader>
      )}
    </RecordLoader>
  );
}
