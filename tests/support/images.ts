import sharp from 'sharp';

export interface ImageOptions {
  width?: number;
  height?: number;
  /** A CSS colour. */
  background?: string;
}

export function createImage(
  format: 'jpeg' | 'png' | 'webp' | 'gif',
  { width = 800, height = 600, background = '#64748b' }: ImageOptions = {},
): Promise<Buffer> {
  return sharp({ create: { width, height, background, channels: 3 } })
    .toFormat(format)
    .toBuffer();
}

export function createJpeg(options?: ImageOptions): Promise<Buffer> {
  return createImage('jpeg', options);
}
