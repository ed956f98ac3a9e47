export interface Documents {
  /** Resolves to the picked file's URI, or to null when cancelled. */
  pickFile: () => Promise<string | null>;
}
