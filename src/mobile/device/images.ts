/** An image in a temporary file. */
export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

export type ImagePickerResult =
  | { status: 'picked'; images: LocalImage[] }
  | { status: 'cancelled' }
  | { status: 'denied' }
  /** The device has no camera, or the picker failed. */
  | { status: 'unavailable' };

/** Both methods request permission if needed. Neither rejects. */
export interface ImagePicker {
  takePhoto: () => Promise<ImagePickerResult>;
  pickFromGallery: (maxCount: number) => Promise<ImagePickerResult>;
}

export interface ResizeOptions {
  longEdgePixels: number;
  qualityPercent: number;
}

export interface ImageResizer {
  /** Writes an upright JPEG. Never enlarges the image. May delete the file at `uri`. */
  resizeImage: (uri: string, options: ResizeOptions) => Promise<LocalImage>;
}
