import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { Connection } from '@/api/schema';
import { strings } from '@/i18n';
import { Button, type ButtonProps } from '@/ui/button';

import type { ProviderState } from './connection-state';
import { DisconnectDialog } from './disconnect-dialog';
import type { ProviderSync } from './use-provider-sync';

const text = strings.wearables.connections;

/** Every card has the same buttons, so the label for screen readers adds `providerName`. */
export function ProviderButton({
  providerName,
  ...buttonProps
}: ButtonProps & { providerName: string }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Button
      size="compact"
      accessibilityLabel={text.actionLabel(buttonProps.label, providerName)}
      isDisabled={!isOnline}
      {...buttonProps}
    />
  );
}

interface ConnectionActionsProps {
  state: ProviderState;
  connection: Connection;
  sync: ProviderSync;
}

export function ConnectionActions({
  state,
  connection,
  sync,
}: ConnectionActionsProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const syncAction: ButtonProps =
    connection.status === 'expired'
      ? { label: text.reconnect, onPress: sync.startConnection }
      : {
          label: text.syncNow,
          variant: 'tinted',
          icon: RefreshCw,
          onPress: () => sync.startSync(connection),
        };
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {state.isActive && !state.unavailableReason && (
        <ProviderButton
          {...syncAction}
          providerName={state.name}
          isLoading={sync.isSyncing}
          className="grow"
        />
      )}
      <ProviderButton
        label={state.isActive ? text.disconnect : text.deleteData}
        providerName={state.name}
        variant="secondary"
        className="grow"
        onPress={() => setIsDialogOpen(true)}
      />
      <DisconnectDialog
        connection={connection}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
      />
    </View>
  );
}
