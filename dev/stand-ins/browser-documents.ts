import type { Documents } from '@/application/ports/documents';

export function createBrowserDocuments(parameters: URLSearchParams): Documents {
  return { pickFile: () => Promise.resolve(parameters.get('pickedFile')) };
}
