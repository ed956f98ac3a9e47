import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

import type { AppDependencies } from '@/application/ports/app-dependencies';

import { deviceDocuments } from './device-documents';
import { devicePhotoPicker } from './device-photo-picker';
import { devicePhotoStorage } from './device-photo-storage';
import { deviceStorage } from './device-storage';
import { storeBilling } from './store-billing';

export function createDeviceDependencies(): AppDependencies {
  return {
    storage: deviceStorage,
    photoStorage: devicePhotoStorage,
    photoPicker: devicePhotoPicker,
    documents: deviceDocuments,
    billing: storeBilling,
    createId: randomUUID,
    setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    regionCode: getLocales()[0].regionCode,
  };
}
