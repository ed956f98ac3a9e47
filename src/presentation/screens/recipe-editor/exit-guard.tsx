import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '@/presentation/components/confirm-dialog';
import { useAppNavigation } from '@/presentation/navigation/routes';

interface ExitGuardProps {
  isNewRecipe: boolean;
  /** A restored draft is unsaved even before the user changes it. */
  isRestoredDraft: boolean;
  /** When given, a request to leave calls this instead, so that Back closes the open overlay. */
  onCloseOverlay?: () => void;
  /** Called when the user leaves without saving. */
  onExit: () => void;
}

/** While mounted, asks before Cancel, Android Back or the iOS swipe discards changes. */
export function ExitGuard({ isNewRecipe, isRestoredDraft, onCloseOverlay, onExit }: ExitGuardProps): ReactNode {
  const navigation = useAppNavigation();
  const { isDirty } = useFormState();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isExitPrevented = isDirty || isRestoredDraft || onCloseOverlay !== undefined;

  usePreventRemove(isExitPrevented, ({ data }) => {
    Keyboard.dismiss();
    if (onCloseOverlay) onCloseOverlay();
    else setPendingAction(data.action);
  });
  useEffect(
    () => (isExitPrevented ? undefined : navigation.addListener('beforeRemove', onExit)),
    [isExitPrevented, navigation, onExit],
  );

  function discardChanges(action: NavigationAction): void {
    setPendingAction(null);
    onExit();
    navigation.dispatch(action);
  }

  if (pendingAction === null) return null;
  return (
    <ConfirmDialog
      title={isNewRecipe ? 'Discard this recipe?' : 'Discard your changes?'}
      message={isNewRecipe ? "It hasn't been saved yet." : 'The recipe will stay as it was.'}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => discardChanges(pendingAction)}
      onCancel={() => setPendingAction(null)}
    />
  );
}
