import type {
  ImagePicker,
  ImagePickerResult,
  LocalImage,
  ResizeOptions,
} from '../../../src/mobile/device/images';
import type { DeviceSettingsStore } from './device-settings';
import { JPEG_MIME_TYPE, readBlob } from './file-store';
import { selectFiles } from './select-files';

async function createLocalImage(blob: Blob): Promise<LocalImage> {
  const bitmap = await createImageBitmap(blob);
  const { width, height } = bitmap;
  bitmap.close();
  return { uri: URL.createObjectURL(blob), width, height };
}

async function pickImages(maxCount: number): Promise<ImagePickerResult> {
  const files = await selectFiles('image/*', maxCount);
  if (files.length === 0) {
    return { status: 'cancelled' };
  }
  try {
    const images = await Promise.all(files.map(createLocalImage));
    return { status: 'picked', images };
  } catch {
    // The browser cannot decode one of the files.
    return { status: 'unavailable' };
  }
}

export function createImagePicker(settings: DeviceSettingsStore): ImagePicker {
  return {
    takePhoto: () =>
      settings.getState().isCameraGranted
        ? pickImages(1)
        : Promise.resolve({ status: 'denied' }),
    pickFromGallery: pickImages,
  };
}

export async function resizeImage(
  uri: string,
  { longEdgePixels, qualityPercent }: ResizeOptions,
): Promise<LocalImage> {
  // `createImageBitmap` applies the EXIF orientation.
  const bitmap = await createImageBitmap(await readBlob(uri));
  const scale = Math.min(
    1,
    longEdgePixels / Math.max(bitmap.width, bitmap.height),
  );
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));

  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({
    type: JPEG_MIME_TYPE,
    quality: qualityPercent / 100,
  });
  return { uri: URL.createObjectURL(blob), width, height };
}
