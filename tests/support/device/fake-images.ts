import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import sharp from 'sharp';
import type {
  ImagePicker,
  ImagePickerResult,
  ImageResizer,
  LocalImage,
} from '../../../src/mobile/device/images';
import { createJpeg } from '../images';

interface ImageFileOptions {
  width?: number;
  height?: number;
  /** Defaults to a JPEG of `width` by `height` pixels. */
  content?: Uint8Array;
}

async function writeImageFile(
  directory: string,
  { width = 160, height = 120, content }: ImageFileOptions = {},
): Promise<LocalImage> {
  const path = join(directory, `${randomUUID()}.jpg`);
  await writeFile(path, content ?? (await createJpeg({ width, height })));
  return { uri: pathToFileURL(path).href, width, height };
}

export class FakeImagePicker implements ImagePicker {
  /** Null yields one new image on each call. */
  cameraResult: ImagePickerResult | null = null;
  galleryResult: ImagePickerResult | null = null;

  constructor(private readonly directory: string) {}

  takePhoto = async (): Promise<ImagePickerResult> =>
    this.cameraResult ?? this.pickNewImage();

  pickFromGallery = async (): Promise<ImagePickerResult> =>
    this.galleryResult ?? this.pickNewImage();

  createImage(options?: ImageFileOptions): Promise<LocalImage> {
    return writeImageFile(this.directory, options);
  }

  private async pickNewImage(): Promise<ImagePickerResult> {
    return { status: 'picked', images: [await this.createImage()] };
  }
}

export function createFakeImageResizer(directory: string): ImageResizer {
  return {
    async resizeImage(uri, { longEdgePixels, qualityPercent }) {
      const { data, info } = await sharp(fileURLToPath(uri))
        .resize(longEdgePixels, longEdgePixels, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .jpeg({ quality: qualityPercent })
        .toBuffer({ resolveWithObject: true });
      const { width, height } = info;
      return writeImageFile(directory, { width, height, content: data });
    },
  };
}
