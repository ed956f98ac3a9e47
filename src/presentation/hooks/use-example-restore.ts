import { useRecipeStore } from '../app-context';
import { useToast } from '../components/toast';
import { STORAGE_ERROR_MESSAGES } from '../messages/storage-errors';
import { useExclusiveAction } from './use-exclusive-action';
import { useUpgradeRequest } from './use-upgrade-request';

/** Restores the missing examples, through Upgrade at the free limit, and reports the outcome in a toast. */
export function useExampleRestore(): { isRestoring: boolean; restoreExamples: () => void } {
  const restoreStoredExamples = useRecipeStore((state) => state.restoreExamples);
  const requestUpgrade = useUpgradeRequest();
  const showToast = useToast();
  const { isRunning, runAction } = useExclusiveAction();

  async function restoreAndReport(): Promise<void> {
    const result = await restoreStoredExamples();
    if (result.ok) {
      showToast({ message: result.value === 0 ? 'Both examples are already here' : 'Example recipes restored' });
    } else if (result.error !== 'limit-reached') {
      showToast({ message: STORAGE_ERROR_MESSAGES[result.error], isError: true });
    } else if (await requestUpgrade('recipe-limit')) {
      await restoreAndReport();
    }
  }

  return { isRestoring: isRunning, restoreExamples: () => runAction(restoreAndReport) };
}
