import { Platform } from 'react-native';

import { createDeviceDependencies } from '@/infrastructure/device-dependencies';
import { registerApp } from '@/presentation/register-app';

import { applyScenario } from './scenario';
import { createBrowserDocuments } from './stand-ins/browser-documents';
import { createBrowserPhotoPicker } from './stand-ins/browser-photo-picker';
import { browserPhotoStorage } from './stand-ins/browser-photo-storage';
import { preserveCoveredScreenLayout } from './stand-ins/browser-screen-stack';

if (Platform.OS === 'web') {
  preserveCoveredScreenLayout();
  const parameters = new URLSearchParams(window.location.search);
  const browserDependencies = {
    ...createDeviceDependencies(),
    photoStorage: browserPhotoStorage,
    photoPicker: createBrowserPhotoPicker(parameters),
    documents: createBrowserDocuments(parameters),
    setNativeTheme: (theme: string) => {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
  };
  registerApp(applyScenario(browserDependencies, parameters));
} else {
  registerApp(applyScenario(createDeviceDependencies(), new URLSearchParams(process.env.EXPO_PUBLIC_SCENARIO)));
}
