import type { UploadPart } from '../../src/mobile/device/file-store';

// The app is written against React Native's FormData, which takes any UploadPart.
// The DOM's takes only a Blob, which is what the preview's FileStore returns.
declare global {
  interface FormData {
    append(name: string, value: UploadPart): void;
  }
}
