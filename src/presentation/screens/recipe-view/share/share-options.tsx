import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ShareAction } from '@/application/sharing/share-recipe';
import { UNIT_SYSTEM_LABELS } from '@/domain/quantities/units';
import { formatYield } from '@/domain/recipes/format-yield';
import type { Recipe, RecipeRecord } from '@/domain/recipes/recipe';
import { hasTransformEffect, type RecipeTransform, transformRecipe } from '@/domain/recipes/transform-recipe';
import { useHasPlus } from '@/presentation/app-context';
import { Badge } from '@/presentation/components/badge';
import { Card } from '@/presentation/components/card';
import { Icon, type IconName } from '@/presentation/components/icon';
import { IconRowButton } from '@/presentation/components/icon-row';

interface ShareOption {
  action: ShareAction;
  icon: IconName;
  title: string;
  purpose: string;
  progressText: string;
}

const OPTIONS: ShareOption[] = [
  {
    action: 'pdf',
    icon: 'document-text-outline',
    title: 'PDF',
    purpose: 'To print or share',
    progressText: 'Laying out the page…',
  },
  {
    action: 'send',
    icon: 'paper-plane-outline',
    title: 'Send recipe',
    purpose: 'For a friend with Pottle',
    progressText: 'Packing it up…',
  },
];

function describeSize(recipe: Recipe): string {
  return `${formatYield(recipe)}, ${UNIT_SYSTEM_LABELS[recipe.unitSystem]}`;
}

function describeSizes(record: RecipeRecord, displayTransform: RecipeTransform): Record<ShareAction, string> {
  const displayed = transformRecipe(record, displayTransform);
  const storedSize = describeSize(record.recipe);
  if (!hasTransformEffect(record, displayed)) return { pdf: storedSize, send: storedSize };
  return { pdf: `As on screen: ${describeSize(displayed.recipe)}`, send: `As written: ${storedSize}` };
}

interface ShareOptionsProps {
  record: RecipeRecord;
  displayTransform: RecipeTransform;
  runningAction: ShareAction | null;
  onSelect: (action: ShareAction) => void;
}

export function ShareOptions({ record, displayTransform, runningAction, onSelect }: ShareOptionsProps): ReactNode {
  const sizes = describeSizes(record, displayTransform);
  const trailing = useHasPlus() ? (
    <Icon name="chevron-forward" size={18} colour="textSecondary" />
  ) : (
    <View>
      <Badge variant="plus" text="Plus" />
    </View>
  );

  return OPTIONS.map(({ action, icon, title, purpose, progressText }) => (
    <Card key={action}>
      <IconRowButton
        isProminent
        icon={icon}
        title={title}
        description={action === runningAction ? progressText : purpose}
        detail={sizes[action]}
        trailing={trailing}
        isBusy={action === runningAction}
        onPress={() => onSelect(action)}
      />
    </Card>
  ));
}
