import type { ReactNode } from 'react';

import { IconButton } from '@/presentation/components/icon-button';
import { useAppNavigation } from '@/presentation/navigation/routes';

import { useFilePicker } from './use-file-picker';

export function ImportButton(): ReactNode {
  const navigation = useAppNavigation();
  const openFilePicker = useFilePicker((fileUri) => navigation.push('Import', { fileUri }));
  return <IconButton icon="download-outline" label="Import a recipe" onPress={openFilePicker} />;
}
