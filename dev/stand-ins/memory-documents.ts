import type { Documents } from '@/application/ports/documents';
import type { FileType } from '@/domain/sharing/file-types';
import type { PageFormat } from '@/domain/sharing/page-format';

interface MemoryFile {
  fileName: string;
  /** For a PDF, its HTML source. */
  text: string;
  pageFormat?: PageFormat;
}

export interface MemoryDocuments extends Documents {
  /** The files passed to the system share sheet, oldest first. */
  sharedFiles: (MemoryFile & { fileType: FileType })[];
  /** Sets the content of the file that the picker returns. Until then, the picker is cancelled. */
  setPickedFile: (text: string) => void;
  /** Opens a file in the running app. */
  openFile: (text: string) => void;
}

/** `launchFileText` is the content of a file that launches the app. */
export function createMemoryDocuments(launchFileText?: string): MemoryDocuments {
  const filesByUri = new Map<string, MemoryFile>();
  const listeners = new Set<(fileUri: string) => void>();
  const sharedFiles: MemoryDocuments['sharedFiles'] = [];
  let pickedFileUri: string | null = null;

  function addFile(text: string, fileName = 'incoming', pageFormat?: PageFormat): string {
    const fileUri = `memory://files/${filesByUri.size}`;
    filesByUri.set(fileUri, { fileName, text, pageFormat });
    return fileUri;
  }

  function getFile(fileUri: string): Promise<MemoryFile> {
    const file = filesByUri.get(fileUri);
    return file ? Promise.resolve(file) : Promise.reject(new Error(`No file exists at fileUri "${fileUri}"`));
  }

  return {
    sharedFiles,
    setPickedFile: (text) => {
      pickedFileUri = addFile(text);
    },
    openFile: (text) => listeners.forEach((listener) => listener(addFile(text))),

    pickFile: () => Promise.resolve(pickedFileUri),
    subscribeToOpenedFiles: (listener) => {
      listeners.add(listener);
      if (launchFileText !== undefined) listener(addFile(launchFileText));
      return () => listeners.delete(listener);
    },
    readIncomingFile: async (fileUri, maxBytes) => {
      const { text } = await getFile(fileUri);
      return Buffer.byteLength(text) > maxBytes ? null : text;
    },
    createTextFile: (fileName, text) => Promise.resolve(addFile(text, fileName)),
    createPdfFile: (fileName, html, pageFormat) => Promise.resolve(addFile(html, fileName, pageFormat)),
    shareFile: async (fileUri, fileType) => {
      sharedFiles.push({ ...(await getFile(fileUri)), fileType });
    },
  };
}
