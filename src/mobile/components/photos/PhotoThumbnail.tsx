import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '../../config/theme';
import { usePhotoUri } from '../../hooks/photos';
import { Icon } from '../Icon';

/** A square of `size` points, or as wide as its parent. */
export function PhotoThumbnail({
  photoId,
  size,
}: {
  photoId: string;
  size?: number;
}): ReactNode {
  const { data: uri, errorUpdateCount } = usePhotoUri(photoId, 'thumbnail');
  return (
    <View style={[styles.frame, { width: size ?? '100%' }]}>
      {uri === undefined ? (
        <Icon
          name={errorUpdateCount > 0 ? 'cloud-off-outline' : 'image-outline'}
          color={tones.grey.fill}
        />
      ) : (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: colors.skeleton,
  },
});
