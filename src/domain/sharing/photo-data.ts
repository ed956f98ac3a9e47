/** The base64 encodings of the formats' file signatures. */
const PHOTO_FORMATS = [
  { base64Prefix: '/9j/', mimeType: 'image/jpeg' },
  { base64Prefix: 'iVBORw0KGg', mimeType: 'image/png' },
];

function findPhotoMimeType(base64: string): string | undefined {
  return PHOTO_FORMATS.find(({ base64Prefix }) => base64.startsWith(base64Prefix))?.mimeType;
}

export function isPhotoData(base64: string): boolean {
  return findPhotoMimeType(base64) !== undefined;
}

/** Returns null unless `base64` is a JPEG or PNG. */
export function createPhotoDataUri(base64: string | null): string | null {
  if (base64 === null) return null;
  const mimeType = findPhotoMimeType(base64);
  return mimeType === undefined ? null : `data:${mimeType};base64,${base64}`;
}
