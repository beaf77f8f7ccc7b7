import type { ReactNode } from 'react';
import type { PhotoSummary } from '../../database/photos';
import { useAppNavigation } from '../../navigation/routes';
import { PhotoGrid } from './PhotoGrid';

interface PhotoGalleryProps {
  /** The title of the photo viewer. */
  title: string;
  photos: PhotoSummary[];
  columnCount: number;
}

/** Thumbnails that open the photo viewer. */
export function PhotoGallery({
  title,
  photos,
  columnCount,
}: PhotoGalleryProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <PhotoGrid
      photos={photos}
      columnCount={columnCount}
      onPressPhoto={initialIndex =>
        navigation.navigate('PhotoViewer', { title, photos, initialIndex })
      }
    />
  );
}
