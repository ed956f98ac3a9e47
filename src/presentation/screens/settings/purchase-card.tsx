import type { ReactNode } from 'react';
import { View } from 'react-native';

import { selectOwnRecipeCount } from '@/application/recipes/recipe-store';
import { FREE_RECIPE_LIMIT } from '@/domain/recipes/limits';
import { useEntitlementStore, useHasPlus, useRecipeStore } from '@/presentation/app-context';
import { AppText } from '@/presentation/components/app-text';
import { Card } from '@/presentation/components/card';
import { CoverPair } from '@/presentation/components/cover-pair';
import { IconRowButton } from '@/presentation/components/icon-row';
import { PlusGradient } from '@/presentation/components/plus-gradient';
import { PurchaseNotice } from '@/presentation/components/purchase-notice';
import { useToast } from '@/presentation/components/toast';
import { Touchable } from '@/presentation/components/touchable';
import { useAppNavigation } from '@/presentation/navigation/routes';
import { RADII, SPACING } from '@/presentation/theme/metrics';
import { createThemedStyles } from '@/presentation/theme/theme';

export function PurchaseCard(): ReactNode {
  const styles = useStyles();
  const showToast = useToast();
  const isRestoring = useEntitlementStore((state) => state.pendingMethod === 'restore');
  const isPending = useEntitlementStore((state) => state.pendingMethod !== null);
  const restorePurchase = useEntitlementStore((state) => state.restorePurchase);

  async function restoreAndReport(): Promise<void> {
    if (await restorePurchase()) showToast({ message: 'Purchase restored' });
  }

  return (
    <Card style={styles.card}>
      <PurchaseStatus isBuying={isPending && !isRestoring} />
      <IconRowButton
        icon="bag-check-outline"
        title="Restore purchase"
        description={isPending ? 'Checking with the store…' : "If you've bought Plus before"}
        isBusy={isPending}
        onPress={() => void restoreAndReport()}
      />
      <PurchaseNotice style={styles.notice} />
    </Card>
  );
}

function PurchaseStatus({ isBuying }: { isBuying: boolean }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const hasPlus = useHasPlus();
  const ownRecipeCount = useRecipeStore(selectOwnRecipeCount);
  const freeCaption = isBuying ? 'Your purchase is pending' : `${ownRecipeCount} of ${FREE_RECIPE_LIMIT} recipes used`;

  return (
    <PlusGradient style={styles.status}>
      <View accessible style={styles.texts}>
        <AppText variant="subtitle" colour="photoOverlayForeground">
          {hasPlus ? 'Plus is active' : 'Free version'}
        </AppText>
        <AppText variant="caption" colour="photoOverlayForeground">
          {hasPlus ? 'Thank you!' : freeCaption}
        </AppText>
      </View>
      {hasPlus ? (
        <View style={styles.artwork}>
          <CoverPair coverWidth={56} />
        </View>
      ) : (
        <Touchable
          label="Get Plus"
          onPress={() => navigation.navigate('Upgrade', { reason: 'settings' })}
          style={styles.upgradeButton}
        >
          <AppText variant="quantity" colour="plusBadgeForeground">
            Get Plus
          </AppText>
        </Touchable>
      )}
    </PlusGradient>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: { marginTop: SPACING.sm },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  texts: { flexGrow: 1, maxWidth: '100%', paddingVertical: SPACING.xs },
  artwork: { paddingHorizontal: SPACING.sm },
  upgradeButton: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colours.plusBadge,
  },
  notice: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
}));
