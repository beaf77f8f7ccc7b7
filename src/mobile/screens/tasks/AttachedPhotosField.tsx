import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FormField } from '../../components/forms/FormField';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { toggleValue } from '../../components/selection/toggle-value';
import { useAssetAssessments } from '../../hooks/assessments';

interface AttachedPhotosFieldProps {
  assetId: string;
  photoIds: string[];
  error: string | undefined;
  onChange: (photoIds: string[]) => void;
}

/** Renders nothing when the server has no assessment photos of the asset. */
export function AttachedPhotosField({
  assetId,
  photoIds,
  error,
  onChange,
}: AttachedPhotosFieldProps): ReactNode {
  const { t } = useTranslation();
  const { data: assessments = [] } = useAssetAssessments(assetId);
  const [initialPhotoIds] = useState(photoIds);
  // A voided assessment's photo is listed only if it is already attached, so that it can be removed.
  const photos = assessments
    .flatMap(assessment =>
      assessment.photos.filter(
        photo =>
          assessment.voidedAt === null || initialPhotoIds.includes(photo.id),
      ),
    )
    .filter(photo => photo.syncStatus === 'replicated');

  if (photos.length === 0) {
    return null;
  }
  return (
    <FormField
      label={t('tasks.photos.attached')}
      hint={t('tasks.photos.selectedCount', { photoCount: photoIds.length })}
      error={error}
    >
      <PhotoGrid
        photos={photos}
        columnCount={4}
        selectedIds={photoIds}
        onPressPhoto={(_index, photoId) =>
          onChange(toggleValue(photoIds, photoId))
        }
      />
      <AppText variant="caption">{t('tasks.photos.attachHint')}</AppText>
    </FormField>
  );
}
