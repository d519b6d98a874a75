import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';

import { DiscardChangesDialog } from './discard-changes-dialog';

interface UnsavedChangesGuard {
  /** The confirmation dialog, which the screen must render. */
  discardDialog: ReactElement;
  /** Disables the confirmation. Call it after a save and before navigating away. */
  allowExit: () => void;
}

/** Confirms before the back button, swipe gesture or Android back removes the current screen. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const isExitAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isExitAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    discardDialog: (
      <DiscardChangesDialog
        isOpen={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
      />
    ),
    allowExit(): void {
      isExitAllowedRef.current = true;
    },
  };
}
