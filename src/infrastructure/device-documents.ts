import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Linking, Platform } from 'react-native';

import type { Documents } from '@/application/ports/documents';

/** On Android the receiving app can read a file long after `shareAsync` resolves, so only a later export deletes it. */
const OUTGOING_FILE_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** Excludes the links that launch a development build. */
const FILE_URI_PATTERN = /^(file|content):\/\//;
/** iOS copies an opened or picked file into one of the app's inbox directories. */
const INBOX_COPY_PATTERN = /\/(Documents\/Inbox|tmp\/[^/]+-Inbox)\/[^/]+$/;

const ANCHOR_HEIGHT = 24;

/** Creates a directory named after the current time, and deletes the expired ones beside it. */
function createOutgoingDirectory(): Directory {
  const now = Date.now();
  const directory = new Directory(Paths.cache, 'outgoing', String(now));
  directory.create({ intermediates: true, idempotent: true });
  for (const entry of directory.parentDirectory.list()) {
    if (now - Number(entry.name) > OUTGOING_FILE_LIFETIME_MS) entry.delete();
  }
  return directory;
}

async function moveToOutgoingDirectory(file: File, fileName: string): Promise<string> {
  await file.move(createOutgoingDirectory());
  // rename() encodes the name natively. The File constructor leaves "[" and "]" unencoded, which Android rejects.
  file.rename(fileName);
  return file.uri;
}

export const deviceDocuments: Documents = {
  async pickFile() {
    // Android knows no MIME type for the extension. A cache copy would read a file before its size is checked.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    return result.assets?.[0]?.uri ?? null;
  },

  subscribeToOpenedFiles(listener) {
    let isSubscribed = true;
    function handleUrl(url: string | null): void {
      if (isSubscribed && url !== null && FILE_URI_PATTERN.test(url)) listener(url);
    }

    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },

  async readIncomingFile(fileUri, maxBytes) {
    const file = new File(fileUri);
    try {
      return file.size > maxBytes ? null : await file.text();
    } finally {
      if (Platform.OS === 'ios' && INBOX_COPY_PATTERN.test(fileUri) && file.exists) file.delete();
    }
  },

  async createTextFile(fileName, text) {
    const file = new File(Paths.cache, 'outgoing.tmp');
    file.write(text);
    return moveToOutgoingDirectory(file, fileName);
  },

  async createPdfFile(fileName, html, { width, height, margin }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without textZoom, Android's WebView applies the system font scale to the page.
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    return moveToOutgoingDirectory(new File(uri), fileName);
  },

  shareFile(fileUri, { mimeType, uti }) {
    const { width, height } = Dimensions.get('window');
    // The iPad popover points at the bottom centre of the window, where the app's sheet is.
    const anchor = { x: width / 2, y: height - ANCHOR_HEIGHT, width: 1, height: ANCHOR_HEIGHT };
    return shareAsync(fileUri, { mimeType, UTI: uti, anchor });
  },
};
