import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { ImagePicker, ImagePickerResult } from '../images';

function parsePickerResponse(
  { didCancel, errorCode, assets = [] }: ImagePickerResponse,
  maxCount: number,
): ImagePickerResult {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  const images = assets
    // An unreadable asset, such as an iCloud photo with no network, has no dimensions.
    .flatMap(({ uri, width, height }) =>
      uri && width && height ? [{ uri, width, height }] : [],
    )
    // Android's fallback document picker ignores `selectionLimit`.
    .slice(0, maxCount);
  return images.length > 0
    ? { status: 'picked', images }
    : { status: 'unavailable' };
}

async function takePhoto(): Promise<ImagePickerResult> {
  const permissionStatus = await request(
    Platform.OS === 'android'
      ? PERMISSIONS.ANDROID.CAMERA
      : PERMISSIONS.IOS.CAMERA,
  );
  if (permissionStatus === RESULTS.UNAVAILABLE) {
    return { status: 'unavailable' };
  }
  if (permissionStatus !== RESULTS.GRANTED) {
    return { status: 'denied' };
  }
  return parsePickerResponse(await launchCamera({ mediaType: 'photo' }), 1);
}

/** The system photo picker runs in its own process and needs no permission. */
async function pickFromGallery(maxCount: number): Promise<ImagePickerResult> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
  });
  return parsePickerResponse(response, maxCount);
}

export function createImagePicker(): ImagePicker {
  return {
    takePhoto: () => takePhoto().catch(() => ({ status: 'unavailable' })),
    pickFromGallery: maxCount =>
      pickFromGallery(maxCount).catch(() => ({ status: 'unavailable' })),
  };
}
