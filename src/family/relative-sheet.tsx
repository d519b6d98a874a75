import { useState, type ReactElement } from 'react';

import { hasErrorCode } from '@/api/api-error';
import { useIsOnline } from '@/api/connectivity';
import type { FamilyMember } from '@/api/schema';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { DestructiveDialog } from '@/ui/destructive-dialog';
import { playSuccessHaptic } from '@/ui/haptics';
import { Notice } from '@/ui/notice';
import type { OverlayControlProps } from '@/ui/overlay';
import { ErrorNotice } from '@/ui/request-error';
import { Sheet } from '@/ui/sheet';
import { showToast } from '@/ui/toast';

import { useDeleteRelativeMutation, useSaveRelativeMutation } from './family-queries';
import { RelativeFields } from './relative-fields';
import { useRelativeForm } from './relative-form';

const text = strings.family;

interface RemoveRelativeButtonProps {
  relativeId: string;
  onRemoved: () => void;
}

function RemoveRelativeButton({ relativeId, onRemoved }: RemoveRelativeButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useDeleteRelativeMutation(relativeId);
  return (
    <>
      <Button
        label={text.removeRelative}
        variant="plainDestructive"
        size="compact"
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <DestructiveDialog
        text={text.removeDialog}
        mutation={deleteMutation}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onCompleted={onRemoved}
      />
    </>
  );
}

interface RelativeSheetProps extends OverlayControlProps {
  /** Absent for a new relative. */
  relative?: FamilyMember;
}

export function RelativeSheet({ relative, ...controls }: RelativeSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const form = useRelativeForm(relative);
  const saveMutation = useSaveRelativeMutation(relative?.id);

  function handleSaved(): void {
    playSuccessHaptic();
    showToast({ message: text.form.saved });
    controls.onClose();
  }

  return (
    <Sheet
      {...controls}
      title={relative ? text.form.editTitle : text.form.addTitle}
      subtitle={text.form.subtitle}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <>
          {hasErrorCode(saveMutation.error, 'conflict') ? (
            <Notice tone="danger" message={text.form.limitReached} />
          ) : (
            <ErrorNotice error={saveMutation.error} />
          )}
          <Button
            label={strings.common.save}
            isDisabled={!isOnline}
            isLoading={saveMutation.isPending || saveMutation.isSuccess}
            onPress={form.handleSubmit((details) =>
              saveMutation.mutate(details, { onSuccess: handleSaved }),
            )}
          />
        </>
      }
    >
      <RelativeFields control={form.control} />
      {relative && <RemoveRelativeButton relativeId={relative.id} onRemoved={controls.onClose} />}
    </Sheet>
  );
}
