import { useStores } from '../app-context';
import { type UpgradeReason, useAppNavigation } from '../navigation/routes';

/**
 * Returns a function that opens Upgrade and resolves when the calling screen regains focus. It resolves to true if
 * the user then has Plus, so that the caller can continue the interrupted action.
 */
export function useUpgradeRequest(): (reason: UpgradeReason) => Promise<boolean> {
  const navigation = useAppNavigation();
  const { entitlementStore } = useStores();

  return (reason) =>
    new Promise((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve(entitlementStore.getState().entitlement.plus);
      });
      navigation.navigate('Upgrade', { reason });
    });
}
