import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from '../images';
import { deleteFileAtUri } from './file-store';

/** Added to the EXIF orientation, which the library applies to the pixels. */
const ROTATION_DEGREES = 0;
/** Null selects the cache directory. */
const OUTPUT_DIRECTORY = null;
const KEEP_EXIF_METADATA = false;

export function createImageResizer(): ImageResizer {
  return {
    async resizeImage(sourceUri, { longEdgePixels, qualityPercent }) {
      const { uri, width, height } =
        await NativeImageResizer.createResizedImage(
          sourceUri,
          longEdgePixels,
          longEdgePixels,
          'JPEG',
          qualityPercent,
          ROTATION_DEGREES,
          OUTPUT_DIRECTORY,
          KEEP_EXIF_METADATA,
          { mode: 'contain', onlyScaleDown: true },
        );
      // `sourceUri` is the picker's full-size copy, which iOS never purges while the app runs.
      await Promise.allSettled([deleteFileAtUri(sourceUri)]);
      return { uri, width, height };
    },
  };
}
