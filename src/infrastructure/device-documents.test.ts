import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Linking, Platform } from 'react-native';

import { RECIPE_FILE_TYPE } from '@/domain/sharing/file-types';

import { deviceDocuments } from './device-documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const HOUR_MS = 60 * 60 * 1000;

function createFile(directory, path, text) {
  const file = new File(directory, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

describe('pickFile', () => {
  test("resolves to the picked file's URI", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'content://downloads/document/7' }] });

    expect(await deviceDocuments.pickFile()).toBe('content://downloads/document/7');
  });

  test('accepts any file type without copying it', async () => {
    getDocumentAsync.mockClear().mockResolvedValue({ canceled: true, assets: null });

    await deviceDocuments.pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
  });

  test('resolves to null when cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceDocuments.pickFile()).toBeNull();
  });
});

describe('subscribeToOpenedFiles', () => {
  function subscribeWithInitialUrl(initialUrl) {
    Linking.getInitialURL.mockResolvedValue(initialUrl);
    const listener = jest.fn();
    return { listener, unsubscribe: deviceDocuments.subscribeToOpenedFiles(listener) };
  }

  test.each([
    ['file:///app/Documents/Inbox/Soup.pottle', 1],
    ['content://mail.provider/attachments/7', 1],
    ['exp://127.0.0.1:8081', 0],
    [null, 0],
  ])('reports the launch URL %s %i time(s)', async (url, expectedCallCount) => {
    const { listener } = subscribeWithInitialUrl(url);

    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual(Array(expectedCallCount).fill([url]));
  });

  test('reports a file opened while the app runs', () => {
    const { listener } = subscribeWithInitialUrl(null);
    const [, handleUrlEvent] = Linking.addEventListener.mock.calls.findLast(([eventName]) => eventName === 'url');

    handleUrlEvent({ url: 'content://mail.provider/attachments/7' });

    expect(listener).toHaveBeenCalledWith('content://mail.provider/attachments/7');
  });

  test('reports nothing after unsubscribing', async () => {
    const { listener, unsubscribe } = subscribeWithInitialUrl('content://mail.provider/attachments/7');

    unsubscribe();
    await jest.runAllTimersAsync();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('readIncomingFile', () => {
  test('reads a file of exactly maxBytes', async () => {
    const { uri } = createFile(Paths.cache, 'Soup.pottle', 'Crêpe');

    expect(await deviceDocuments.readIncomingFile(uri, 6)).toBe('Crêpe');
  });

  test('refuses a larger file without reading it', async () => {
    const { uri } = createFile(Paths.cache, 'Soup.pottle', 'Crêpe');
    const readText = jest.spyOn(File.prototype, 'text').mockClear();

    expect(await deviceDocuments.readIncomingFile(uri, 5)).toBeNull();
    expect(readText).not.toHaveBeenCalled();
  });

  test('passes an encoded content URI to the native file unchanged', async () => {
    const uri = 'content://com.android.externalstorage.documents/document/primary%3ADownload%2FPea%20Soup.pottle';
    const readText = jest.spyOn(File.prototype, 'text').mockResolvedValueOnce('{}');

    await deviceDocuments.readIncomingFile(uri, 100);

    expect(readText.mock.contexts.at(-1).uri).toBe(uri);
  });

  test('rejects when the file is missing', async () => {
    await expect(deviceDocuments.readIncomingFile(`${Paths.cache.uri}missing`, 100)).rejects.toThrow();
  });

  test.each(['Documents/Inbox', 'tmp/app.pottle-Inbox'])('deletes the copy in %s, on iOS only', async (directory) => {
    const file = createFile(Paths.cache, `${directory}/Soup.pottle`, '{}');

    await deviceDocuments.readIncomingFile(file.uri, 100);

    expect(file.exists).toBe(Platform.OS !== 'ios');
  });

  test("keeps a file outside the app's inbox directories", async () => {
    const file = createFile(Paths.cache, 'Recipes/Soup.pottle', '{}');

    await deviceDocuments.readIncomingFile(file.uri, 100);

    expect(file.exists).toBe(true);
  });
});

describe('createTextFile', () => {
  test('writes the text under the given name', async () => {
    const file = new File(await deviceDocuments.createTextFile('Soup.pottle', 'Crêpe'));

    expect([file.name, await file.text()]).toEqual(['Soup.pottle', 'Crêpe']);
  });

  test('leaves encoding the name to the native rename', async () => {
    const rename = jest.spyOn(File.prototype, 'rename');

    await deviceDocuments.createTextFile('Soup [v2].pottle', '{}');

    expect(rename).toHaveBeenLastCalledWith('Soup [v2].pottle');
  });

  test.each([
    ['keeps an export that another app may still be reading', HOUR_MS, true],
    ['deletes an export that is over a day old', 25 * HOUR_MS, false],
  ])('%s', async (_, ageMs, expectedExists) => {
    const earlierUri = await deviceDocuments.createTextFile('Soup.pottle', '{}');
    jest.advanceTimersByTime(ageMs);

    await deviceDocuments.createTextFile('Soup.pottle', '{}');

    expect(new File(earlierUri).exists).toBe(expectedExists);
  });
});

describe('createPdfFile', () => {
  async function createPdf() {
    const { uri: printedUri } = createFile(Paths.cache, 'Print/0a1b.pdf', '%PDF');
    printToFileAsync.mockResolvedValue({ uri: printedUri, numberOfPages: 1 });
    const uri = await deviceDocuments.createPdfFile('Soup.pdf', '<p>Soup</p>', { width: 595, height: 842, margin: 40 });
    return { printedUri, uri };
  }

  test('prints with the page size and margins, at a fixed text size', async () => {
    await createPdf();

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<p>Soup</p>',
      width: 595,
      height: 842,
      margins: { top: 40, right: 40, bottom: 40, left: 40 },
      textZoom: 100,
    });
  });

  test('renames the printed file and leaves no copy', async () => {
    const { printedUri, uri } = await createPdf();

    expect([new File(uri).name, await new File(uri).text()]).toEqual(['Soup.pdf', '%PDF']);
    expect(new File(printedUri).exists).toBe(false);
  });
});

test('shareFile passes the MIME type, the UTI and an iPad anchor inside the window', async () => {
  Dimensions.set({ window: { width: 1194, height: 834, scale: 2, fontScale: 1 } });

  await deviceDocuments.shareFile('file:///cache/Soup.pottle', RECIPE_FILE_TYPE);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Soup.pottle', {
    mimeType: 'application/vnd.pottle.recipe',
    UTI: 'app.pottle.recipe',
    anchor: { x: 597, y: 810, width: 1, height: 24 },
  });
});
