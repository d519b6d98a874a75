import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { useIsOnline } from '@/api/connectivity';

import { Dialog } from './dialog';
import { ErrorNotice } from './request-error';
import { showToast } from './toast';
import { useDeferredAction } from './use-deferred-action';

interface DestructiveDialogProps {
  text: { title: string; message: string; confirm: string; done: string };
  mutation: UseMutationResult<unknown, Error, void>;
  isOpen: boolean;
  onClose: () => void;
  /** Runs after `mutation` has succeeded and the dialog has closed, so it may unmount the dialog. */
  onCompleted: () => void;
  children?: ReactNode;
}

/** Confirms an irreversible request, and stays open until it succeeds or is cancelled. */
export function DestructiveDialog({
  text,
  mutation,
  isOpen,
  onClose,
  onCompleted,
  children,
}: DestructiveDialogProps): ReactElement {
  const isOnline = useIsOnline();
  const { deferAction, runDeferredAction } = useDeferredAction();

  function handleSuccess(): void {
    deferAction(() => {
      onCompleted();
      showToast({ message: text.done });
    });
    onClose();
  }

  return (
    <Dialog
      title={text.title}
      message={text.message}
      isDestructive
      isOpen={isOpen}
      onClose={() => {
        if (!mutation.isPending) onClose();
      }}
      onClosed={() => {
        mutation.reset();
        runDeferredAction();
      }}
      confirmAction={{
        label: text.confirm,
        isLoading: mutation.isPending || mutation.isSuccess,
        isDisabled: !isOnline,
        onPress: () => mutation.mutate(undefined, { onSuccess: handleSuccess }),
      }}
    >
      {children}
      <ErrorNotice error={mutation.error} />
    </Dialog>
  );
}
