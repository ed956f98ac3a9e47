import { useDependencies } from '@/presentation/app-context';
import { useToast } from '@/presentation/components/toast';
import { useExclusiveAction } from '@/presentation/hooks/use-exclusive-action';

/** Returns a function that opens the system file picker. A cancelled picker calls nothing. */
export function useFilePicker(onPick: (fileUri: string) => void): () => void {
  const { documents } = useDependencies();
  const showToast = useToast();
  const { runAction } = useExclusiveAction();

  async function pickFile(): Promise<void> {
    try {
      const fileUri = await documents.pickFile();
      if (fileUri !== null) onPick(fileUri);
    } catch {
      showToast({ message: "Your files couldn't be opened. Give it another go.", isError: true });
    }
  }

  return () => runAction(pickFile);
}
