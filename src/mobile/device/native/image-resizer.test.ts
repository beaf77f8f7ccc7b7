import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { unlink } from '@dr.pogodin/react-native-fs';
import { createImageResizer } from './image-resizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async () => true,
  unlink: jest.fn(),
}));

const SOURCE_URI = 'file:///cache/source.heic';
const OPTIONS = { longEdgePixels: 1600, qualityPercent: 80 };
const RESIZED_IMAGE = { uri: 'file:///cache/a.jpg', width: 1200, height: 1600 };

const createResizedImage = jest.mocked(NativeImageResizer.createResizedImage);

beforeEach(() => {
  jest.resetAllMocks();
  createResizedImage.mockResolvedValue({ ...RESIZED_IMAGE, size: 240_000 });
});

it('requests a JPEG that fits the long edge and is never enlarged', async () => {
  await createImageResizer().resizeImage(SOURCE_URI, OPTIONS);

  expect(createResizedImage).toHaveBeenLastCalledWith(
    SOURCE_URI,
    1600,
    1600,
    'JPEG',
    80,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

it('returns the URI and dimensions of the output', async () => {
  expect(await createImageResizer().resizeImage(SOURCE_URI, OPTIONS)).toEqual(
    RESIZED_IMAGE,
  );
});

it('deletes the source file', async () => {
  await createImageResizer().resizeImage(SOURCE_URI, OPTIONS);

  expect(jest.mocked(unlink).mock.calls).toEqual([['/cache/source.heic']]);
});

it('returns the output when the source file cannot be deleted', async () => {
  jest.mocked(unlink).mockRejectedValue(new Error('EACCES'));

  expect(await createImageResizer().resizeImage(SOURCE_URI, OPTIONS)).toEqual(
    RESIZED_IMAGE,
  );
});

it('rejects when the source cannot be decoded', async () => {
  createResizedImage.mockRejectedValue(new Error('Error decoding image file'));

  await expect(
    createImageResizer().resizeImage(SOURCE_URI, OPTIONS),
  ).rejects.toThrow('Error decoding image file');
});
