import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { formatNumber } from '@/domain/quantities/format-number';
import { UNIT_SYSTEM_LABELS } from '@/domain/quantities/units';
import { formatYield } from '@/domain/recipes/format-yield';
import type { Recipe } from '@/domain/recipes/recipe';
import { getAdjacentServings } from '@/domain/scaling/scale-steps';
import { getScaleFactor, IDENTITY_TRANSFORM, type RecipeTransform } from '@/domain/recipes/transform-recipe';
import { AppText } from '@/presentation/components/app-text';
import { useDisplayedRecipe } from '@/presentation/components/displayed-recipe';
import { Touchable } from '@/presentation/components/touchable';

import { Stepper } from './stepper';

/** Returns null when `transform` shows the recipe as stored. */
function describeTransform(recipe: Recipe, transform: RecipeTransform): string | null {
  if (getScaleFactor(recipe, transform) !== 1) return `Written for ${formatNumber(recipe.servings)}`;
  if (transform.targetUnitSystem !== null) return `${UNIT_SYSTEM_LABELS[transform.targetUnitSystem]} just for now`;
  return transform.shouldConvertVolumeToMass ? 'Weighed just for now' : null;
}

interface YieldStepperProps {
  onTransformChange: (transform: RecipeTransform) => void;
  onOpenScaleSheet: () => void;
}

export function YieldStepper({ onTransformChange, onOpenScaleSheet }: YieldStepperProps): ReactNode {
  const { recipe, displayTransform } = useDisplayedRecipe();
  const servings = displayTransform.targetServings ?? recipe.servings;
  const yieldText = formatYield({ servings, yieldLabel: recipe.yieldLabel });
  const description = describeTransform(recipe, displayTransform);
  const caption = description ?? `${UNIT_SYSTEM_LABELS[recipe.unitSystem]} measures`;

  function changeServings(targetServings: number): void {
    AccessibilityInfo.announceForAccessibility(formatYield({ ...recipe, servings: targetServings }));
    onTransformChange({ ...displayTransform, targetServings });
  }

  return (
    <Stepper valueName="yield" {...getAdjacentServings(servings)} onChange={changeServings}>
      <Touchable
        label={description === null ? `${yieldText}, ${caption}` : `${yieldText}, ${caption}, Reset`}
        onPress={description === null ? onOpenScaleSheet : () => onTransformChange(IDENTITY_TRANSFORM)}
      >
        <AppText variant="subtitle" isCentred>
          {yieldText}
        </AppText>
        <AppText variant="caption" colour="textSecondary" isCentred>
          {description === null ? caption : `${caption} · `}
          {description !== null && (
            <AppText variant="captionBold" colour="accent">
              Reset
            </AppText>
          )}
        </AppText>
      </Touchable>
    </Stepper>
  );
}
