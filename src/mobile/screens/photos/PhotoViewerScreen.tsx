import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
} from 'react-native-zoom-toolkit';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { colors, spacing } from '../../config/theme';
import type { PhotoSummary } from '../../database/photos';
import { useTerritoryCalendar } from '../../hooks/account';
import { usePhotoUri } from '../../hooks/photos';
import { formatTimestamp } from '../../locales/formatters';
import type { ScreenProps } from '../../navigation/routes';

interface FullPhotoProps {
  photo: PhotoSummary;
  containerSize: { width: number; height: number };
}

/** Shows the thumbnail until the full photo has downloaded. */
function FullPhoto({ photo, containerSize }: FullPhotoProps): ReactNode {
  const { t } = useTranslation();
  const fullQuery = usePhotoUri(photo.id, 'full');
  const thumbnailQuery = usePhotoUri(photo.id, 'thumbnail');
  const uri = fullQuery.data ?? thumbnailQuery.data;

  if (uri !== undefined) {
    return (
      <Image
        source={{ uri }}
        resizeMethod="scale"
        accessibilityIgnoresInvertColors
        style={fitContainer(photo.width / photo.height, containerSize)}
      />
    );
  }
  if (fullQuery.errorUpdateCount === 0) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.textOnDark}
      />
    );
  }
  return (
    <View style={[styles.unavailable, { width: containerSize.width }]}>
      <Icon name="cloud-off-outline" color={colors.textOnDark} size="xl" />
      <AppText color={colors.textOnDark} isCentred>
        {t('photos.notDownloaded')}
      </AppText>
    </View>
  );
}

export function PhotoViewerScreen({
  route,
}: ScreenProps<'PhotoViewer'>): ReactNode {
  const { t } = useTranslation();
  const { title, photos, initialIndex } = route.params;
  const insets = useSafeAreaInsets();
  const calendar = useTerritoryCalendar();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });
  const takenAt = photos[index]?.takenAt;

  function showAdjacentPhoto(step: -1 | 1): void {
    galleryRef.current?.setIndex(
      (index + step + photos.length) % photos.length,
    );
  }

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <ScreenHeader
        exit="close"
        title={title}
        subtitle={
          takenAt &&
          t('photos.addedAt', { time: formatTimestamp(t, takenAt, calendar) })
        }
        backgroundColor={colors.photoBackdrop}
      />
      <View
        style={styles.gallery}
        onLayout={event => setContainerSize(event.nativeEvent.layout)}
      >
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={initialIndex}
          keyExtractor={photo => photo.id}
          renderItem={photo => (
            <FullPhoto photo={photo} containerSize={containerSize} />
          )}
          onIndexChange={setIndex}
        />
      </View>
      {photos.length > 1 && (
        <View style={styles.controls}>
          <IconButton
            icon="chevron-left"
            label={t('photos.previous')}
            onPress={() => showAdjacentPhoto(-1)}
          />
          <AppText aria-live="polite" variant="label" color={colors.textOnDark}>
            {t('photos.numbered', { number: index + 1, total: photos.length })}
          </AppText>
          <IconButton
            icon="chevron-right"
            label={t('photos.next')}
            onPress={() => showAdjacentPhoto(1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.photoBackdrop },
  gallery: { flex: 1, overflow: 'hidden' },
  unavailable: { alignItems: 'center', gap: spacing.md, padding: spacing.xxl },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
  },
});
