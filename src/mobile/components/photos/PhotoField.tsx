import type { BuildingElement } from '@standfast/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  colors,
  MAX_COMPACT_FONT_SCALE,
  radii,
  spacing,
} from '../../config/theme';
import type { LocalPhoto } from '../../database/photos';
import type { PhotoCapture } from '../../hooks/photos';
import { joinDetails } from '../../locales/formatters';
import { AppText } from '../AppText';
import { FormField } from '../forms/FormField';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { useSheetState } from '../sheets/useSheetState';
import { Touchable } from '../Touchable';
import { useOpenSettingsAction } from '../useOpenSettingsAction';
import { PhotoGrid } from './PhotoGrid';
import { PhotoThumbnail } from './PhotoThumbnail';

const SOURCES = [
  { source: 'camera', icon: 'camera-plus-outline' },
  { source: 'gallery', icon: 'image-plus-outline' },
] as const;

interface PhotoFieldProps {
  /** All the photos of the form, which share `maxCount` and `capture`. */
  photos: LocalPhoto[];
  /** Limits the field to the photos of one element. */
  element?: BuildingElement;
  maxCount: number;
  capture: PhotoCapture;
  error?: string;
  onRemove: (photoId: string) => void;
}

export function PhotoField({
  photos,
  element,
  maxCount,
  capture,
  error,
  onRemove,
}: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const openSettingsAction = useOpenSettingsAction();
  const { startCapture, isCapturing } = capture;
  const isCaptureTarget = capture.element === element;
  const failure = isCaptureTarget ? capture.failure : null;
  const fieldPhotos = photos.filter(photo => photo.element === element);
  const sheet = useSheetState();
  const [selectedPhoto, setSelectedPhoto] = useState<LocalPhoto>();

  return (
    <FormField
      label={t('photos.title')}
      error={error}
      hint={t(element ? 'photos.countOfSharedMax' : 'photos.countOfMax', {
        photoCount: photos.length,
        maxCount,
      })}
    >
      <PhotoGrid
        photos={fieldPhotos}
        columnCount={4}
        onPressPhoto={index => {
          setSelectedPhoto(fieldPhotos[index]);
          sheet.openSheet();
        }}
      >
        {photos.length < maxCount &&
          SOURCES.map(({ source, icon }) => (
            <Touchable
              key={source}
              aria-label={
                element &&
                joinDetails(
                  t(`photos.${source}`),
                  t(`elements.${element}.label`),
                )
              }
              disabled={isCapturing}
              onPress={() => startCapture({ source, element })}
              style={styles.sourceTile}
            >
              <Icon name={icon} color={colors.primary} size="lg" />
              <AppText
                variant="badge"
                color={colors.primaryDark}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {t(`photos.${source}`)}
              </AppText>
            </Touchable>
          ))}
        {isCapturing && isCaptureTarget && (
          <View style={styles.sourceTile}>
            <ActivityIndicator
              aria-label={t('photos.adding')}
              color={colors.primary}
            />
          </View>
        )}
      </PhotoGrid>

      {failure && (
        <Notice
          tone="yellow"
          icon="camera-off-outline"
          title={t(`photos.errors.${failure}.title`)}
          message={t(`photos.errors.${failure}.message`)}
          action={
            failure === 'cameraDenied' || failure === 'galleryDenied'
              ? openSettingsAction
              : undefined
          }
        />
      )}

      {selectedPhoto && (
        <ConfirmSheet
          state={sheet}
          title={t('photos.review.title')}
          message={t('photos.review.message')}
          confirmLabel={t('photos.review.remove')}
          cancelLabel={t('photos.review.keep')}
          isDestructive
          onConfirm={() => onRemove(selectedPhoto.id)}
        >
          <PhotoThumbnail photoId={selectedPhoto.id} />
        </ConfirmSheet>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  sourceTile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primarySurface,
  },
});
