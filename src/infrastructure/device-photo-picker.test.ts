import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { devicePhotoPicker } from './device-photo-picker';

jest.mock('expo-file-system', () => ({ File: jest.fn((uri) => ({ exists: uri === 'file:///cache/output.jpg' })) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const picker = ImagePicker as unknown as Record<keyof typeof ImagePicker, jest.Mock>;
const SELECTION = { canceled: false, assets: [{ uri: 'file:///cache/source.heic' }] };
const SUCCESS = { ok: true, value: 'file:///cache/output.jpg' };

function mockSourceImage(width, height) {
  const image = { width, height, release: jest.fn(), saveAsync: jest.fn().mockResolvedValue({ uri: SUCCESS.value }) };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: jest.fn().mockResolvedValue(image) };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { image, context };
}

beforeEach(() => {
  jest.clearAllMocks();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue(SELECTION);
  picker.launchImageLibraryAsync.mockResolvedValue(SELECTION);
  mockSourceImage(800, 600);
});

test('a picked image is re-encoded as a JPEG', async () => {
  const { image } = mockSourceImage(800, 600);

  expect(await devicePhotoPicker.pickPhoto('camera')).toEqual(SUCCESS);
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///cache/source.heic');
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
])('a %i×%i image is resized to %j', async (width, height, expectedSize) => {
  const { context } = mockSourceImage(width, height);

  await devicePhotoPicker.pickPhoto('library');

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('an image within 1600 px is not resized', async () => {
  const { context } = mockSourceImage(1600, 900);

  await devicePhotoPicker.pickPhoto('library');

  expect(context.resize).not.toHaveBeenCalled();
});

test('the library opens for images without a permission request', async () => {
  await devicePhotoPicker.pickPhoto('library');

  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: ['images'] });
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('a cancelled picker is not a failure', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoPicker.pickPhoto('library')).toEqual({ ok: true, value: null });
});

test('a refused camera permission is permission-denied', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await devicePhotoPicker.pickPhoto('camera')).toEqual({ ok: false, error: 'permission-denied' });
});

test('a refused storage permission on Android 7 to 9 is permission-denied', async () => {
  picker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error('User rejected permissions'), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );

  expect(await devicePhotoPicker.pickPhoto('camera')).toEqual({ ok: false, error: 'permission-denied' });
});

test('an image that cannot be decoded is photo-failed', async () => {
  mockSourceImage(800, 600).context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  expect(await devicePhotoPicker.pickPhoto('library')).toEqual({ ok: false, error: 'photo-failed' });
});

test.each([
  ['a selection', SELECTION, SUCCESS],
  ['no result', null, { ok: true, value: null }],
  ['an error', { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' }, { ok: false, error: 'photo-failed' }],
])('recoverPendingPhoto converts %s', async (_, pendingResult, expectedResult) => {
  picker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await devicePhotoPicker.recoverPendingPhoto()).toEqual(expectedResult);
});

test('isPhotoAvailable reports whether the file exists', () => {
  expect(['file:///cache/output.jpg', 'file:///cache/cleared.jpg'].map(devicePhotoPicker.isPhotoAvailable)).toEqual([
    true,
    false,
  ]);
});
