import type { ReactNode } from 'react';

import { useDependencies } from '@/presentation/app-context';
import { IconButton } from '@/presentation/components/icon-button';
import { useAppNavigation } from '@/presentation/navigation/routes';

export function ImportButton(): ReactNode {
  const navigation = useAppNavigation();
  const { documents } = useDependencies();

  async function pickRecipeFile(): Promise<void> {
    const fileUri = await documents.pickFile();
    if (fileUri !== null) navigation.push('Import', { fileUri });
  }

  return <IconButton icon="download-outline" label="Import a recipe" onPress={() => void pickRecipeFile()} />;
}
