import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { useDeleteAccountMutation } from '@/auth/account-hooks';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { Card, RowGroup } from '@/ui/card';
import { FeatureRow } from '@/ui/feature-row';
import { ErrorNotice } from '@/ui/request-error';
import { StackScreen } from '@/ui/screen';
import { SettingsRow } from '@/ui/settings-row';
import { TextField } from '@/ui/text-field';

const text = strings.profile.deleteAccount;

export function DeleteAccountScreen(): ReactElement {
  const isOnline = useIsOnline();
  const deleteAccount = useDeleteAccountMutation();
  const [confirmation, setConfirmation] = useState('');
  const isConfirmed = confirmation.trim() === text.confirmationWord;

  const footer = (
    <>
      <ErrorNotice error={deleteAccount.error} />
      <TextField
        label={text.confirmationLabel}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button
        label={text.action}
        variant="destructive"
        isDisabled={!isConfirmed || !isOnline}
        isLoading={deleteAccount.isPending}
        onPress={deleteAccount.mutate}
      />
    </>
  );

  return (
    <StackScreen
      overline={strings.profile.title}
      title={text.title}
      subtitle={text.introduction}
      footer={footer}
    >
      <Card className="gap-5">
        <FeatureRow icon={Link2Off} tone="danger" {...text.consequences.access} />
        <FeatureRow icon={Trash} tone="danger" {...text.consequences.data} />
      </Card>
      <RowGroup>
        <SettingsRow
          icon={Download}
          title={text.exportFirst}
          onPress={() => router.navigate('/export')}
        />
      </RowGroup>
    </StackScreen>
  );
}
