import type { ReactElement } from 'react';

import { strings } from '@/i18n';

import { Dialog } from './dialog';
import { useDeferredAction } from './use-deferred-action';

interface DiscardChangesDialogProps {
  isOpen: boolean;
  onClose: () => void;
  /** Runs after the dialog has closed. */
  onDiscard: () => void;
}

export function DiscardChangesDialog({
  isOpen,
  onClose,
  onDiscard,
}: DiscardChangesDialogProps): ReactElement {
  const { deferAction, runDeferredAction } = useDeferredAction();
  const text = strings.common.discardChanges;

  function confirmDiscard(): void {
    deferAction(onDiscard);
    onClose();
  }

  return (
    <Dialog
      isOpen={isOpen}
      onClose={onClose}
      onClosed={runDeferredAction}
      title={text.title}
      message={text.message}
      cancelLabel={text.keepEditing}
      confirmAction={{ label: text.discard, onPress: confirmDiscard }}
      isDestructive
    />
  );
}
