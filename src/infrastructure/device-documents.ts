import { getDocumentAsync } from 'expo-document-picker';

import type { Documents } from '@/application/ports/documents';

export const deviceDocuments: Documents = {
  async pickFile() {
    const result = await getDocumentAsync({ type: '*/*' });
    return result.assets?.[0]?.uri ?? null;
  },
};
