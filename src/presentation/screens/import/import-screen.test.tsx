import { buildIngredient, buildRecord, buildStep } from '@dev/recipe-builders';
import { createLibraryEntries, generateRecipes } from '@dev/sample-library';
import { createMemoryDocuments } from '@dev/stand-ins/memory-documents';
import { createMemoryStorage } from '@dev/stand-ins/memory-storage';
import {
  advanceTime,
  failNextCall,
  fillField,
  listStoredRecords,
  pressButton,
  renderApp,
} from '@dev/testing/render-app';
import { act, screen } from '@testing-library/react-native';

import { MAX_FILE_BYTES, serialiseRecipeFile } from '@/domain/sharing/recipe-file';

const FILE_TEXT = serialiseRecipeFile(
  buildRecord({ title: 'Yuzu Curd', isExample: true }, [
    buildIngredient(3, 'count', 'Yuzu', { foodId: 'food-from-a-later-release' }),
    buildIngredient(100, 'g', 'Sugar'),
    buildStep('Stir over a low heat.'),
  ]),
  btoa('\xff\xd8\xffcurd'),
);

async function pickFile(text = FILE_TEXT, recipes = []) {
  const app = await renderApp({ recipes });
  app.documents.setPickedFile(text);
  await pressButton('Import a recipe');
  return app;
}

describe('picking a file', () => {
  test('previews the title and row count', async () => {
    await pickFile();

    expect(screen.getByRole('heading', { name: 'Yuzu Curd' })).toBeVisible();
    expect(screen.getByText('3 rows')).toBeVisible();
    expect(screen.getByText('2 ingredients, 1 step')).toBeVisible();
  });

  test('stores nothing before Import is pressed', async () => {
    const { storage } = await pickFile();

    expect(listStoredRecords(storage)).toHaveLength(0);
  });

  test('stays on the list when the picker is cancelled', async () => {
    await renderApp();

    await pressButton('Import a recipe');

    expect(screen.getByRole('heading', { name: 'Recipes' })).toBeVisible();
  });

  test('reports a picker that fails', async () => {
    const { documents } = await renderApp();
    failNextCall(documents, 'pickFile');

    await pressButton('Import a recipe');

    expect(screen.getByRole('alert')).toHaveTextContent(/files couldn't be opened/);
  });

  test.each([
    ['a newer', '{"formatVersion":2}', /newer version of Pottle/],
    ['a truncated', FILE_TEXT.slice(0, 100), /damaged or incomplete/],
    ['an unrelated', '%PDF-1.7', /isn't a Pottle recipe/],
    ['an oversized', FILE_TEXT.padEnd(MAX_FILE_BYTES + 1), /over 20 MB/],
  ])('names the cause for %s file', async (_, text, expectedCause) => {
    await pickFile(text);

    expect(screen.getByRole('heading', { name: "This recipe file can't be read" })).toBeVisible();
    expect(screen.getByText(expectedCause)).toBeVisible();
  });

  test('offers another file after an unreadable one', async () => {
    const { documents } = await pickFile('');
    documents.setPickedFile(FILE_TEXT);

    await pressButton('Choose another file');

    expect(screen.getByRole('heading', { name: 'Yuzu Curd' })).toBeVisible();
  });
});

describe('importing', () => {
  test('opens the recipe, including an ingredient whose foodId is unknown', async () => {
    await pickFile();

    await pressButton('Import');

    expect(screen.getByRole('button', { name: '3 Yuzu' })).toBeOnTheScreen();
  });

  test('counts a sent example towards the free limit', async () => {
    await pickFile();

    await pressButton('Import');
    await pressButton('Back');

    expect(screen.getByText('1 of 5')).toBeVisible();
  });

  test('adds one recipe when Import is pressed again during the write', async () => {
    const { storage, photoStorage } = await pickFile();
    jest.spyOn(photoStorage, 'savePhoto').mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000)));

    await pressButton('Import');
    await pressButton('Import');
    await advanceTime(3000);

    expect(listStoredRecords(storage)).toHaveLength(1);
  });

  test.each([
    ['storage', 'setItem'],
    ['photoStorage', 'savePhoto'],
  ])('stores nothing and shows an error when %s.%s fails', async (port, method) => {
    const app = await pickFile();
    failNextCall(app[port], method);

    await pressButton('Import');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be saved/);
    expect([listStoredRecords(app.storage).length, app.photoStorage.files.size]).toEqual([0, 0]);
  });

  test('keeps the preview when Upgrade is closed at the free limit', async () => {
    const { storage } = await pickFile(FILE_TEXT, generateRecipes(5, 1));

    await pressButton('Import');
    await pressButton('Close');

    expect(screen.getByText(/importing this one needs Plus/)).toBeVisible();
    expect(listStoredRecords(storage)).toHaveLength(5);
  });

  test('continues after a purchase at the free limit', async () => {
    const { storage } = await pickFile(FILE_TEXT, generateRecipes(5, 1));

    await pressButton('Import');
    await pressButton('Buy Plus');
    await pressButton('Continue');

    expect(screen.getByRole('button', { name: '3 Yuzu' })).toBeOnTheScreen();
    expect(listStoredRecords(storage)).toHaveLength(6);
  });
});

describe('launching with a file', () => {
  function launchWithFile({ documents, storage } = {}) {
    const dependencies = {
      documents: { ...createMemoryDocuments(FILE_TEXT), ...documents },
      storage: { ...createMemoryStorage(createLibraryEntries({ recipes: [] })), ...storage },
    };
    return renderApp({ dependencies });
  }

  test('Close leads to the list', async () => {
    await launchWithFile();

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Recipes' })).toBeVisible();
  });

  test.each([
    ['is slow', () => new Promise(() => undefined), 'Reading the recipe'],
    ['fails', () => Promise.reject(new Error('Permission denied')), /wouldn't open/],
  ])('shows a message when reading the file %s', async (_, readIncomingFile, expectedText) => {
    await launchWithFile({ documents: { readIncomingFile } });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('Import is disabled while the library loads', async () => {
    await launchWithFile({ storage: { getAllKeys: () => new Promise(() => undefined) } });

    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test('Import is offered only after a failed library load is retried', async () => {
    const getAllKeys = jest.fn().mockRejectedValue(new Error('I/O error'));
    await launchWithFile({ storage: { getAllKeys } });
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();

    getAllKeys.mockResolvedValue([]);
    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
  });
});

test.each(['Import', 'Close'])('%s returns to an open editor with its changes', async (buttonName) => {
  const { documents } = await renderApp();
  await pressButton('New recipe');
  await fillField('Title', 'Half-written stew');
  await act(() => documents.openFile(FILE_TEXT));
  await advanceTime();

  await pressButton(buttonName);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half-written stew');
});
