import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { createImagePicker } from './image-picker';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const ROOF_IMAGE = { uri: 'file:///cache/roof.jpg', width: 4032, height: 3024 };
const WALL_IMAGE = { uri: 'file:///cache/wall.jpg', width: 3024, height: 4032 };

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(request).mockResolvedValue('granted');
});

describe('takePhoto', () => {
  it('returns the photo', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ assets: [ROOF_IMAGE] });

    expect(await createImagePicker().takePhoto()).toEqual({
      status: 'picked',
      images: [ROOF_IMAGE],
    });
  });

  it.each([
    ['android', 'android.permission.CAMERA'],
    ['ios', 'ios.permission.CAMERA'],
  ])('on %s, requests %s', async (platform, expectedPermission) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await createImagePicker().takePhoto();

    expect(request).toHaveBeenCalledWith(expectedPermission);
  });

  it.each([
    { permissionStatus: 'denied', status: 'denied' },
    { permissionStatus: 'blocked', status: 'denied' },
    { permissionStatus: 'unavailable', status: 'unavailable' },
  ])(
    'returns $status when the permission is $permissionStatus',
    async ({ permissionStatus, status }) => {
      jest.mocked(request).mockResolvedValue(permissionStatus);

      expect(await createImagePicker().takePhoto()).toEqual({ status });
      expect(launchCamera).not.toHaveBeenCalled();
    },
  );

  it.each([
    { response: { didCancel: true }, status: 'cancelled' },
    { response: { errorCode: 'permission' }, status: 'denied' },
    { response: { errorCode: 'camera_unavailable' }, status: 'unavailable' },
    { response: { errorCode: 'others' }, status: 'unavailable' },
  ])('returns $status for $response', async ({ response, status }) => {
    jest.mocked(launchCamera).mockResolvedValue(response);

    expect(await createImagePicker().takePhoto()).toEqual({ status });
  });

  it('returns unavailable when the permission request fails', async () => {
    jest.mocked(request).mockRejectedValue(new Error('No activity'));

    expect(await createImagePicker().takePhoto()).toEqual({
      status: 'unavailable',
    });
  });
});

describe('pickFromGallery', () => {
  beforeEach(() => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({ assets: [ROOF_IMAGE, WALL_IMAGE] });
  });

  it('returns the selection without requesting a permission', async () => {
    expect(await createImagePicker().pickFromGallery(3)).toEqual({
      status: 'picked',
      images: [ROOF_IMAGE, WALL_IMAGE],
    });
    expect(request).not.toHaveBeenCalled();
  });

  it('passes maxCount as the selection limit', async () => {
    await createImagePicker().pickFromGallery(3);

    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 3,
    });
  });

  it('truncates a selection that exceeds maxCount', async () => {
    const { images } = await createImagePicker().pickFromGallery(1);

    expect(images).toEqual([ROOF_IMAGE]);
  });

  it('omits an unreadable asset', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({
      assets: [{ ...ROOF_IMAGE, width: 0, height: 0 }, WALL_IMAGE],
    });

    const { images } = await createImagePicker().pickFromGallery(2);

    expect(images).toEqual([WALL_IMAGE]);
  });

  it('returns cancelled when the picker is dismissed', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

    expect(await createImagePicker().pickFromGallery(1)).toEqual({
      status: 'cancelled',
    });
  });

  it('returns unavailable when the library rejects', async () => {
    jest.mocked(launchImageLibrary).mockRejectedValue(new Error('No activity'));

    expect(await createImagePicker().pickFromGallery(1)).toEqual({
      status: 'unavailable',
    });
  });
});
