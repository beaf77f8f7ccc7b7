import fs from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../api-error';

const IMAGE_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXEL_COUNT = 50_000_000;
const THUMBNAIL_EDGE_PIXELS = 400;
const VALIDATION_EDGE_PIXELS = 32;
const JPEG_END_MARKER = Buffer.from([0xff, 0xd9]);
const FIRST_PIXEL = { left: 0, top: 0, width: 1, height: 1 };

// Each image is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);

function openImage(input: string | Buffer): Sharp {
  // The default, 'warning', rejects usable JPEG files from some phone cameras.
  return sharp(input, {
    failOn: 'error',
    limitInputPixels: MAX_PIXEL_COUNT,
  });
}

async function decodeImage(content: Buffer): Promise<string | null> {
  const image = openImage(content);
  const { format } = await image.metadata();
  if (!IMAGE_FORMATS.includes(format)) {
    return null;
  }
  if (format === 'jpeg' && content.subarray(-2).equals(JPEG_END_MARKER)) {
    // After the first rows, libjpeg fails only on truncation, which the marker rules out.
    image.extract(FIRST_PIXEL);
  } else {
    // A small output lets the decoder shrink on load while it still reads every block.
    image.resize(VALIDATION_EDGE_PIXELS, VALIDATION_EDGE_PIXELS, {
      fit: 'fill',
    });
  }
  await image.raw().toBuffer();
  return format;
}

/** `format` is both a MIME subtype and a file extension. */
export async function validateImage(
  imagePath: string,
): Promise<{ format: string }> {
  // Read apart from decoding: a file system failure must stay a 5xx, which phones retry.
  const content = await fs.readFile(imagePath);
  const format = await decodeImage(content).catch(() => null);
  if (format === null) {
    throw ApiError.fromFields('invalid_image', {
      file: `must be a complete JPEG, PNG or WebP image of at most ${MAX_PIXEL_COUNT} pixels`,
    });
  }
  return { format };
}

export function createThumbnail(imagePath: string): Promise<Buffer> {
  return openImage(imagePath)
    .autoOrient()
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toBuffer();
}
