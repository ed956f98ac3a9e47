import { getDocumentAsync } from 'expo-document-picker';

import type { Documents } from '@/application/ports/documents';
import { PDF_FILE_TYPE, RECIPE_FILE_TYPE } from '@/domain/sharing/file-types';

const PRINT_FRAME_ID = 'print-frame';

const FILE_FAULTS: Partial<Record<string, () => Promise<never>>> = {
  failing: () => Promise.reject(new Error('File failure injected by the "documents" scenario parameter')),
  pending: () => new Promise(() => undefined),
};

/** A page cannot write a PDF, so this opens the browser's print dialog, which can save one. */
function printHtml(htmlUri: string): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: PRINT_FRAME_ID, src: htmlUri, hidden: true });
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

export function createBrowserDocuments(parameters: URLSearchParams): Documents {
  const injectFault = FILE_FAULTS[parameters.get('documents') ?? ''];
  const fileNamesByUri = new Map<string, string>();

  async function createFile(fileName: string, text: string, type: string): Promise<string> {
    await injectFault?.();
    const fileUri = URL.createObjectURL(new Blob([text], { type }));
    fileNamesByUri.set(fileUri, fileName);
    return fileUri;
  }

  return {
    pickFile: async () => (await getDocumentAsync({ base64: false })).assets?.[0]?.uri ?? null,

    // Dropping a file on the page stands in for opening it from another app.
    subscribeToOpenedFiles: (listener) => {
      const controller = new AbortController();
      function handleDrop(event: DragEvent): void {
        event.preventDefault();
        const file = event.dataTransfer?.files[0];
        if (file) listener(URL.createObjectURL(file));
      }
      window.addEventListener('dragover', (event) => event.preventDefault(), { signal: controller.signal });
      window.addEventListener('drop', handleDrop, { signal: controller.signal });
      return () => controller.abort();
    },

    readIncomingFile: async (fileUri, maxBytes) => {
      await injectFault?.();
      const blob = await (await fetch(fileUri)).blob();
      return blob.size > maxBytes ? null : blob.text();
    },

    createTextFile: (fileName, text) => createFile(fileName, text, RECIPE_FILE_TYPE.mimeType),
    createPdfFile: (fileName, html) => createFile(fileName, html, 'text/html'),

    shareFile: (fileUri, fileType) => {
      if (fileType === PDF_FILE_TYPE) printHtml(fileUri);
      else Object.assign(document.createElement('a'), { href: fileUri, download: fileNamesByUri.get(fileUri) }).click();
      return Promise.resolve();
    },
  };
}
