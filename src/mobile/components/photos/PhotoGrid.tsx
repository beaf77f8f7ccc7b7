import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { SelectionIndicator } from '../selection/SelectionIndicator';
import { Touchable } from '../Touchable';
import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoGridProps {
  photos: { id: string }[];
  columnCount: number;
  /** Makes each photo a checkbox. */
  selectedIds?: string[];
  onPressPhoto: (index: number, photoId: string) => void;
}

/** `children` are extra cells, shown before the photos. */
export function PhotoGrid({
  photos,
  columnCount,
  selectedIds,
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
          role={selectedIds ? 'checkbox' : 'button'}
          aria-checked={selectedIds?.includes(photo.id)}
          onPress={() => onPressPhoto(index, photo.id)}
          style={cellStyle}
        >
          <PhotoThumbnail photoId={photo.id} />
          {selectedIds && (
            <View style={styles.checkbox}>
              <SelectionIndicator
                role="checkbox"
                isSelected={selectedIds.includes(photo.id)}
              />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  checkbox: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
  },
});
