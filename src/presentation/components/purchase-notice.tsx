import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PurchaseError } from '@/application/entitlement/entitlement-store';

import { useEntitlementStore } from '../app-context';
import { useAnnouncement } from '../hooks/use-announcement';
import { Notice } from './notice';

const NOTICES: Record<PurchaseError, { message: string; isError: boolean }> = {
  'store-unavailable': { message: "The store can't be reached. Check your connection and try again.", isError: true },
  'purchase-refused': {
    message: 'The store declined the purchase. Check your payment details and try again.',
    isError: true,
  },
  timeout: {
    message: "The store hasn't confirmed yet. If you've paid, Pottle will check again each time it starts.",
    isError: true,
  },
  'nothing-to-restore': {
    message: "There's no purchase to restore. Check that you're using the store account that bought Plus.",
    isError: false,
  },
  'purchase-not-cached': {
    message: "Plus is yours, but it couldn't be saved on this device. Pottle will ask the store again next time.",
    isError: true,
  },
};

/** Explains why the last purchase or restore did not complete, until the user leaves the screen. */
export function PurchaseNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const purchaseError = useEntitlementStore((state) => state.purchaseError);
  const clearPurchaseError = useEntitlementStore((state) => state.clearPurchaseError);
  const notice = useIsFocused() && purchaseError !== null ? NOTICES[purchaseError] : null;

  useFocusEffect(useCallback(() => clearPurchaseError, [clearPurchaseError]));
  // Notice announces only errors.
  useAnnouncement(notice?.isError === false ? notice.message : undefined);

  return notice && <Notice {...notice} style={style} />;
}
