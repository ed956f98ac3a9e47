import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ShareAction, ShareError } from '@/application/sharing/share-recipe';
import type { RecipeRecord } from '@/domain/recipes/recipe';
import type { RecipeTransform } from '@/domain/recipes/transform-recipe';
import { useHasPlus } from '@/presentation/app-context';
import { Notice } from '@/presentation/components/notice';
import { Sheet, type SheetHandle } from '@/presentation/components/sheet';
import { SheetScrollView } from '@/presentation/components/sheet-scroll-view';
import { useExclusiveAction } from '@/presentation/hooks/use-exclusive-action';
import { useUpgradeRequest } from '@/presentation/hooks/use-upgrade-request';
import { SPACING } from '@/presentation/theme/metrics';

import { RecipeSummary } from './recipe-summary';
import { ShareOptions } from './share-options';
import { useRecipeSharing } from './use-recipe-sharing';

const ERROR_MESSAGES: Record<ShareError, string> = {
  'file-creation-failed': "The file couldn't be made. Free up some space and try again.",
  'share-sheet-failed': "Sharing didn't open. Give it another go.",
};

interface ShareSheetProps {
  record: RecipeRecord;
  displayTransform: RecipeTransform;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

/** Stays mounted while closed, so that an export interrupted by Upgrade can continue. */
export function ShareSheet({ record, displayTransform, isOpen, onOpenChange }: ShareSheetProps): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const hasPlus = useHasPlus();
  const requestUpgrade = useUpgradeRequest();
  const { runAction } = useExclusiveAction();
  const { runningAction, error, startSharing, resetSharing } = useRecipeSharing(record, displayTransform);

  async function shareAndClose(action: ShareAction): Promise<void> {
    if ((await startSharing(action)) === 'shared') await sheetRef.current?.close();
  }

  async function upgradeAndShare(action: ShareAction): Promise<void> {
    await sheetRef.current?.close();
    if (!(await requestUpgrade(action))) return;
    // iOS drops a share sheet that is presented while a modal opens, so this sheet reopens only to show an error.
    if ((await startSharing(action)) === 'failed') onOpenChange(true);
  }

  function handleClosed(): void {
    resetSharing();
    onOpenChange(false);
  }

  if (!isOpen) return null;
  return (
    <Sheet ref={sheetRef} title="Share/Export" onClosed={handleClosed}>
      <SheetScrollView>
        <View style={styles.content}>
          {error !== null && <Notice isError message={ERROR_MESSAGES[error]} />}
          <RecipeSummary record={record} />
          <ShareOptions
            record={record}
            displayTransform={displayTransform}
            runningAction={runningAction}
            onSelect={(action) => runAction(() => (hasPlus ? shareAndClose(action) : upgradeAndShare(action)))}
          />
        </View>
      </SheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md, paddingTop: SPACING.xs } });
