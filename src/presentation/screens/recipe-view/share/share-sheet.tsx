import type { ReactNode } from 'react';

import type { RecipeRecord } from '@/domain/recipes/recipe';
import type { RecipeTransform } from '@/domain/recipes/transform-recipe';
import { Sheet } from '@/presentation/components/sheet';

interface ShareSheetProps {
  record: RecipeRecord;
  displayTransform: RecipeTransform;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

/** Stays mounted while closed, so that an export interrupted by Upgrade can continue. */
export function ShareSheet({ isOpen, onOpenChange }: ShareSheetProps): ReactNode {
  return isOpen && <Sheet title="Share/Export" onClosed={() => onOpenChange(false)} />;
}
