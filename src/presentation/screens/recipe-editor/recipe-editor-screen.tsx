import type { ReactNode } from 'react';

import { Screen } from '@/presentation/components/screen';
import { ScreenHeader } from '@/presentation/components/screen-header';
import type { ScreenProps } from '@/presentation/navigation/routes';

export function RecipeEditorScreen({ navigation }: ScreenProps<'RecipeEditor'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="RecipeEditor" onClose={() => navigation.goBack()} />
    </Screen>
  );
}
