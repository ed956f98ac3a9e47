import type { ReactNode } from 'react';

import { useEntitlementStore, useHasPlus } from '@/presentation/app-context';
import { AppText } from '@/presentation/components/app-text';
import { Button } from '@/presentation/components/button';
import { playHaptic } from '@/presentation/haptics';
import { useAnnouncement } from '@/presentation/hooks/use-announcement';

const PENDING_CAPTION = 'Waiting for the store to confirm…';

async function runWithSuccessHaptic(request: () => Promise<boolean>): Promise<void> {
  if (await request()) playHaptic('success');
}

export function PurchaseActions({ onContinue }: { onContinue: () => void }): ReactNode {
  const hasPlus = useHasPlus();
  const pendingMethod = useEntitlementStore((state) => state.pendingMethod);
  const hasError = useEntitlementStore((state) => state.purchaseError !== null);
  const buyPlus = useEntitlementStore((state) => state.buyPlus);
  const restorePurchase = useEntitlementStore((state) => state.restorePurchase);
  const isRestoring = pendingMethod === 'restore';
  const isBuying = pendingMethod !== null && !isRestoring;
  useAnnouncement(pendingMethod === null ? undefined : PENDING_CAPTION);

  if (hasPlus) return <Button label="Continue" onPress={onContinue} />;
  return (
    <>
      {!hasError && (
        <AppText variant="caption" colour="textSecondary" isCentred>
          {pendingMethod === null ? 'One purchase. No account, no subscription.' : PENDING_CAPTION}
        </AppText>
      )}
      <Button
        label="Buy Plus"
        isBusy={isBuying}
        isDisabled={isRestoring}
        onPress={() => void runWithSuccessHaptic(buyPlus)}
      />
      <Button
        variant="text"
        label="Restore purchase"
        isBusy={isRestoring}
        isDisabled={isBuying}
        onPress={() => void runWithSuccessHaptic(restorePurchase)}
      />
    </>
  );
}
