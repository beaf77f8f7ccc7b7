import type {
  ImagePicker,
  ImagePickerResult,
  LocalImage,
  ResizeOptions,
} from '../../../src/mobile/device/images';
import type { DeviceSettingsStore } from './device-settings';
import { JPEG_MIME_TYPE, readBlob } from './file-store';

/** Resolves with no files when the user cancels the browser's file dialog. */
function selectFiles(maxCount: number): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = maxCount > 1;
  input.hidden = true;
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);

  return new Promise(resolve => {
    function resolveSelection(): void {
      resolve(Array.from(input.files ?? []).slice(0, maxCount));
      input.remove();
    }
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}

async function createLocalImage(blob: Blob): Promise<LocalImage> {
  const bitmap = await createImageBitmap(blob);
  const { width, height } = bitmap;
  bitmap.close();
  return { uri: URL.createObjectURL(blob), width, height };
}

async function pickImages(maxCount: number): Promise<ImagePickerResult> {
  const files = await selectFiles(maxCount);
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
