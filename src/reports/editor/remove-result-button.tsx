import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useIsOnline } from '@/api/connectivity';
import type { ResultRow } from '@/api/schema';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { DestructiveDialog } from '@/ui/destructive-dialog';

import { removeDeletedRow, useDeleteRowMutation } from '../results/row-mutations';

const text = strings.reports.results.editor;

interface RemoveResultButtonProps {
  row: ResultRow;
  onRemoved: () => void;
}

export function RemoveResultButton({ row, onRemoved }: RemoveResultButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const deleteMutation = useDeleteRowMutation(row);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={text.remove}
        icon={Trash}
        variant="plainDestructive"
        size="compact"
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <DestructiveDialog
        text={text.removal}
        mutation={deleteMutation}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onCompleted={() => {
          onRemoved();
          void removeDeletedRow(row);
        }}
      />
    </>
  );
}
