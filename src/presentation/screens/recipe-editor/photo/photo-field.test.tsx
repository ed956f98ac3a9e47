import { buildRecord } from '@dev/recipe-builders';
import { fillField, listStoredRecords, pressButton, renderRecipe } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFailure, createSuccess } from '@/domain/result';

const STORED_PHOTO_URI = 'photos/soup.jpg';

async function editRecipeWithPhoto() {
  const app = await renderRecipe(buildRecord({ title: 'Soup', photoUri: STORED_PHOTO_URI }));
  app.photoStorage.files.set(STORED_PHOTO_URI, btoa('original'));
  await pressButton('Edit');
  return app;
}

async function choosePhotoOption(name) {
  await pressButton('Change photo');
  await pressButton(name);
}

/** The stand-in storage writes a photo's source URI as its content. */
function listPhotoContents({ photoStorage }) {
  return [...photoStorage.files.values()].map((base64) => atob(base64));
}

test.each([
  ['Take a photo', 'camera.jpg'],
  ['Choose from library', 'library.jpg'],
])('%s replaces the stored photo on save', async (optionName, expectedFileName) => {
  const app = await editRecipeWithPhoto();

  await choosePhotoOption(optionName);
  await pressButton('Save');

  expect(listPhotoContents(app)).toEqual([expect.stringContaining(expectedFileName)]);
});

test('Remove photo deletes the stored photo on save', async () => {
  const app = await editRecipeWithPhoto();

  await choosePhotoOption('Remove photo');
  await pressButton('Save');

  expect(listStoredRecords(app.storage)[0].recipe.photoUri).toBeNull();
  expect(listPhotoContents(app)).toEqual([]);
});

test('discarding a replacement leaves the stored photo', async () => {
  const app = await editRecipeWithPhoto();
  await choosePhotoOption('Take a photo');

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(listPhotoContents(app)).toEqual(['original']);
});

test('a cancelled picker leaves the stored photo', async () => {
  const app = await editRecipeWithPhoto();
  jest.spyOn(app.photoPicker, 'pickPhoto').mockResolvedValue(createSuccess(null));

  await choosePhotoOption('Take a photo');
  await pressButton('Save');

  expect(listPhotoContents(app)).toEqual(['original']);
});

test('Save is disabled while a photo is being processed', async () => {
  const { photoPicker } = await editRecipeWithPhoto();
  jest.spyOn(photoPicker, 'pickPhoto').mockReturnValue(new Promise(() => undefined));

  await choosePhotoOption('Take a photo');

  expect(screen.getByLabelText('Preparing photo')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

describe('with the camera permission denied', () => {
  async function denyCamera() {
    const app = await editRecipeWithPhoto();
    jest.spyOn(app.photoPicker, 'pickPhoto').mockResolvedValue(createFailure('permission-denied'));
    await choosePhotoOption('Take a photo');
    return app;
  }

  test('Open Settings opens the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await denyCamera();

    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('the recipe still saves', async () => {
    const { storage } = await denyCamera();
    await fillField('Title', 'Leek Soup');

    await pressButton('Save');

    expect(listStoredRecords(storage)[0].recipe.title).toBe('Leek Soup');
  });
});

describe('after the app is killed', () => {
  test('the draft is already stored when the camera opens', async () => {
    const { photoPicker, storage } = await editRecipeWithPhoto();
    let keysAtLaunch;
    jest.spyOn(photoPicker, 'pickPhoto').mockImplementation(() => {
      keysAtLaunch = [...storage.entries.keys()];
      return new Promise(() => undefined);
    });

    await choosePhotoOption('Take a photo');

    expect(keysAtLaunch).toContainEqual(expect.stringMatching(/^draft:/));
  });

  test('a photo taken meanwhile is added to the restored draft', async () => {
    const app = await editRecipeWithPhoto();
    jest.spyOn(app.photoPicker, 'pickPhoto').mockReturnValue(new Promise(() => undefined));
    jest.spyOn(app.photoPicker, 'recoverPendingPhoto').mockResolvedValue(createSuccess('file:///cache/pending.jpg'));
    await choosePhotoOption('Take a photo');

    await app.restartApp();
    await pressButton('Continue editing');
    await pressButton('Save');

    expect(listPhotoContents(app)).toEqual([expect.stringContaining('pending.jpg')]);
  });

  async function restoreDraftWithExpiredPhoto() {
    const app = await editRecipeWithPhoto();
    await choosePhotoOption('Take a photo');
    jest.spyOn(app.photoPicker, 'isPhotoAvailable').mockReturnValue(false);
    await app.restartApp();
    await pressButton('Continue editing');
    return app;
  }

  test('a temporary photo that the system cleared is reported', async () => {
    await restoreDraftWithExpiredPhoto();

    expect(screen.getByRole('alert')).toHaveTextContent(/no longer on this device/);
  });

  test('a draft whose temporary photo was cleared saves with the stored photo', async () => {
    const app = await restoreDraftWithExpiredPhoto();

    await pressButton('Save');

    expect(listPhotoContents(app)).toEqual(['original']);
  });
});
