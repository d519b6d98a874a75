import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/client';
import { invalidateHealthData } from '@/api/invalidation';
import type { Connection } from '@/api/schema';
import { strings } from '@/i18n';
import { Checkbox } from '@/ui/checkbox';
import { DestructiveDialog } from '@/ui/destructive-dialog';

import { eraseCachedMetrics } from '../wearable-queries';

const text = strings.wearables.connections;

interface DisconnectDialogProps {
  connection: Connection;
  isOpen: boolean;
  onClose: () => void;
}

/** Disconnects and offers to delete the data. For a disconnected provider it deletes the data. */
export function DisconnectDialog({ connection, ...controls }: DisconnectDialogProps): ReactElement {
  const [isDeletionChecked, setIsDeletionChecked] = useState(false);
  const isDisconnected = connection.status === 'disconnected';
  const deleteData = isDisconnected || isDeletionChecked;
  const name = strings.wearables.providers[connection.provider];
  const mutation = useMutation({
    async mutationFn() {
      const params = { path: { id: connection.id }, query: { deleteData } };
      await api.DELETE('/connections/{id}', { params });
      if (deleteData) eraseCachedMetrics();
    },
  });

  function closeDialog(): void {
    setIsDeletionChecked(false);
    controls.onClose();
  }

  return (
    <DestructiveDialog
      isOpen={controls.isOpen}
      onClose={closeDialog}
      text={isDisconnected ? text.deleteDialog(name) : text.disconnectDialog(name)}
      mutation={mutation}
      onCompleted={() => void invalidateHealthData()}
    >
      {!isDisconnected && (
        <Checkbox
          label={text.alsoDeleteData}
          isChecked={isDeletionChecked}
          onChange={setIsDeletionChecked}
        />
      )}
    </DestructiveDialog>
  );
}
