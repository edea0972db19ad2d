import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const mockPicker = jest.mocked(ImagePicker);
const ASSET = { uri: 'file:///cache/bowl.heic', width: 0, height: 0 };

function buildCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

it('returns the size and capture time of a library photo', async () => {
  mockPicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ ...ASSET, fileSize: 1234, exif: { DateTimeOriginal: '2024:05:03 18:20:05' } }],
  });

  expect(await photoPicker.pickFromLibrary(4)).toEqual([
    { uri: ASSET.uri, sizeBytes: 1234, exifDateTime: '2024:05:03 18:20:05' },
  ]);
});

it('asks the library for images with EXIF data, up to selectionLimit', async () => {
  mockPicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await photoPicker.pickFromLibrary(3);

  expect(mockPicker.launchImageLibraryAsync).toHaveBeenLastCalledWith({
    mediaTypes: ['images'],
    exif: true,
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: 3,
  });
});

it('returns null for a size and a capture time that the picker omits', async () => {
  mockPicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

  expect(await photoPicker.takePhoto()).toEqual([
    { uri: ASSET.uri, sizeBytes: null, exifDateTime: null },
  ]);
});

it('returns no photo when the camera is cancelled', async () => {
  mockPicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.takePhoto()).toEqual([]);
});

it('reports a denied storage permission of the camera', async () => {
  mockPicker.launchCameraAsync.mockRejectedValue(buildCodedError('ERR_USER_REJECTED_PERMISSIONS'));

  expect(await photoPicker.takePhoto()).toBe('photosDenied');
});

it('reports a denied permission of the library', async () => {
  const error = buildCodedError('ERR_USER_REJECTED_PERMISSIONS');
  mockPicker.launchImageLibraryAsync.mockRejectedValue(error);

  expect(await photoPicker.pickFromLibrary(4)).toBe('photosDenied');
});

it('rejects with any other error of the picker', async () => {
  const error = buildCodedError('ERR_FAILED_TO_READ_FILE');
  mockPicker.launchImageLibraryAsync.mockRejectedValue(error);

  await expect(photoPicker.pickFromLibrary(4)).rejects.toBe(error);
});

it.each([true, false])('reports a camera permission with granted=%s', async (granted) => {
  mockPicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
  } as ImagePicker.CameraPermissionResponse);

  expect(await photoPicker.requestCameraPermission()).toBe(granted);
});

it.each([
  ['a photo', { canceled: false as const, assets: [ASSET] }, [{ uri: ASSET.uri }]],
  ['an error', { code: 'ERR_FAILED_TO_READ_FILE', message: 'Unreadable' }, []],
  ['nothing', null, []],
])('reads a pending result that holds %s', async (_description, result, expected) => {
  mockPicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await photoPicker.getPendingPhotos()).toMatchObject(expected);
});
