import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ReadFileResult, readRecipeFile } from '@/application/sharing/read-recipe-file';
import { useDependencies } from '@/presentation/app-context';
import { EmptyState } from '@/presentation/components/empty-state';
import { Screen } from '@/presentation/components/screen';
import { ScreenHeader } from '@/presentation/components/screen-header';
import { ScreenScrollView } from '@/presentation/components/screen-scroll-view';
import type { ScreenProps } from '@/presentation/navigation/routes';
import { useColours } from '@/presentation/theme/theme';

import { ImportFooter } from './import-footer';
import { ImportPreview } from './import-preview';
import { UnreadableFileState } from './unreadable-file-state';

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactNode {
  const { fileUri } = route.params;
  const { documents } = useDependencies();
  const [result, setResult] = useState<ReadFileResult | null>(null);

  useEffect(() => void readRecipeFile(documents, fileUri).then(setResult), [documents, fileUri]);

  return (
    <Screen>
      <ScreenHeader title="Import a recipe" onClose={() => navigation.goBack()} />
      <ScreenScrollView>
        {result === null && <ReadingState />}
        {result?.ok === false && <UnreadableFileState error={result.error} />}
        {result?.ok && <ImportPreview file={result.value} />}
      </ScreenScrollView>
      {result?.ok && <ImportFooter file={result.value} />}
    </Screen>
  );
}

function ReadingState(): ReactNode {
  const colours = useColours();
  return (
    <EmptyState illustration="document" title="Reading the recipe" message="This won't take long.">
      <ActivityIndicator color={colours.accent} />
    </EmptyState>
  );
}
