import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from '@/application/ports/photo-picker';
import { createSuccess } from '@/domain/result';

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto(origin) {
    const result = await (origin === 'camera' ? launchCameraAsync() : launchImageLibraryAsync());
    return createSuccess(result.assets?.[0]?.uri ?? null);
  },
};
