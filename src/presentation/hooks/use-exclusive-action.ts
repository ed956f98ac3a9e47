import { useRef, useState } from 'react';

interface ExclusiveAction {
  isRunning: boolean;
  /** Starts `action` unless an earlier one is still running, so that a double tap runs it once. */
  runAction: (action: () => Promise<unknown>) => void;
}

export function useExclusiveAction(): ExclusiveAction {
  const isLockedRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runAction(action: () => Promise<unknown>): void {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsRunning(true);
    void action().finally(() => {
      isLockedRef.current = false;
      setIsRunning(false);
    });
  }

  return { isRunning, runAction };
}
