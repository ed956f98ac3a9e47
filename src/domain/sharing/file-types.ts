export interface FileType {
  extension: string;
  mimeType: string;
  /** Apple's Uniform Type Identifier. */
  uti: string;
}

/** app.json registers the same values with iOS and Android. */
export const RECIPE_FILE_TYPE: FileType = {
  extension: 'pottle',
  mimeType: 'application/vnd.pottle.recipe',
  uti: 'app.pottle.recipe',
};

export const PDF_FILE_TYPE: FileType = { extension: 'pdf', mimeType: 'application/pdf', uti: 'com.adobe.pdf' };
