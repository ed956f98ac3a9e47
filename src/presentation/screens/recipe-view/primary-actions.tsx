import type { ReactNode } from 'react';

import { Button } from '@/presentation/components/button';
import { ButtonRow } from '@/presentation/components/button-row';
import { useDisplayedRecipe } from '@/presentation/components/displayed-recipe';
import { useAppNavigation } from '@/presentation/navigation/routes';

/** Scale & Convert and Cook: in the footer when narrow, in the toolbar when wide. */
export function PrimaryActions({ onOpenScaleSheet }: { onOpenScaleSheet: () => void }): ReactNode {
  return (
    <ButtonRow>
      <Button label="Scale & Convert" icon="resize-outline" onPress={onOpenScaleSheet} />
      <CookButton />
    </ButtonRow>
  );
}

function CookButton(): ReactNode {
  const navigation = useAppNavigation();
  const { recipe, displayTransform } = useDisplayedRecipe();
  return (
    <Button
      variant="secondary"
      label="Cook"
      icon="flame-outline"
      onPress={() => navigation.navigate('Cook', { recipeId: recipe.id, displayTransform })}
    />
  );
}
