import type { FileType } from '@/domain/sharing/file-types';
import type { PageFormat } from '@/domain/sharing/page-format';

/** Files that enter and leave the app. Every asynchronous method rejects on an I/O or system failure. */
export interface Documents {
  /** Resolves to the picked file's URI, or to null when cancelled. */
  pickFile: () => Promise<string | null>;
  /** Reports the file that launched the app, then each file opened while it runs. Returns the unsubscribe function. */
  subscribeToOpenedFiles: (listener: (fileUri: string) => void) => () => void;
  /** Reads a picked or opened file. Resolves to null, without reading it, when its size exceeds `maxBytes`. */
  readIncomingFile: (fileUri: string, maxBytes: number) => Promise<string | null>;

  /** Resolves to the URI of a temporary file. */
  createTextFile: (fileName: string, text: string) => Promise<string>;
  /** Resolves to the URI of a temporary file. */
  createPdfFile: (fileName: string, html: string, pageFormat: PageFormat) => Promise<string>;
  /** Resolves when the system share sheet closes, whether or not the file was sent. Calls must not overlap. */
  shareFile: (fileUri: string, fileType: FileType) => Promise<void>;
}
