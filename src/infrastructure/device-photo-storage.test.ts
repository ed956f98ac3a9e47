import { File, Paths } from 'expo-file-system';

import { devicePhotoStorage } from './device-photo-storage';

const PHOTO = { kind: 'base64', base64: '/9j/4AAQ' };

test('base64 content reads back unchanged', async () => {
  await devicePhotoStorage.savePhoto(PHOTO, 'photos/imported.jpg');
  expect(await devicePhotoStorage.readBase64('photos/imported.jpg')).toBe(PHOTO.base64);
});

test('a temporary file is copied into the document directory', async () => {
  const temporaryFile = new File(Paths.cache, 'picked.jpg');
  temporaryFile.write('content');
  await devicePhotoStorage.savePhoto({ kind: 'file', uri: temporaryFile.uri }, 'photos/picked.jpg');
  expect(await new File(Paths.document, 'photos', 'picked.jpg').text()).toBe('content');
});

test('a deleted photo reads as null', async () => {
  await devicePhotoStorage.savePhoto(PHOTO, 'photos/deleted.jpg');
  await devicePhotoStorage.deletePhoto('photos/deleted.jpg');
  expect(await devicePhotoStorage.readBase64('photos/deleted.jpg')).toBeNull();
});

test('deleting a missing photo resolves', async () => {
  await expect(devicePhotoStorage.deletePhoto('photos/missing.jpg')).resolves.toBeUndefined();
});

test('resolveUri is inside the document directory', () => {
  expect(devicePhotoStorage.resolveUri('photos/soup.jpg')).toBe(`${Paths.document.uri}photos/soup.jpg`);
});
