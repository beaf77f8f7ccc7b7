import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { Touchable } from '../Touchable';
import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoGridProps {
  photos: { id: string }[];
  columnCount: number;
  onPressPhoto: (index: number) => void;
}

/** `children` are extra cells, shown before the photos. */
export function PhotoGrid({
  photos,
  columnCount,
  onPressPhoto,
  children,
}: PropsWithChildren<PhotoGridProps>): ReactNode {
  const { t } = useTranslation();
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` as const }];
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        cell => cell && <View style={cellStyle}>{cell}</View>,
      )}
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('photos.numbered', {
            number: index + 1,
            total: photos.length,
          })}
          onPress={() => onPressPhoto(index)}
          style={cellStyle}
        >
          <PhotoThumbnail photoId={photo.id} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
