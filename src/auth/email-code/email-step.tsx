import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { hasErrorCode } from '@/api/api-error';
import { getErrorMessage } from '@/api/error-message';
import { strings } from '@/i18n';
import { PanelScreen } from '@/ui/brand/panel-screen';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { navigateBack } from '@/ui/navigate-back';
import { TextField } from '@/ui/text-field';

import { useRequestEmailCodeMutation } from '../sign-in-hooks';

interface EmailStepProps {
  email: string;
  onChangeEmail: (email: string) => void;
  onCodeSent: (resendAfterSeconds: number) => void;
}

export function EmailStep({ email, onChangeEmail, onCodeSent }: EmailStepProps): ReactElement {
  const text = strings.auth.emailCode;
  const request = useRequestEmailCodeMutation();
  const isEmpty = email.trim() === '';

  function requestCode(): void {
    if (isEmpty || request.isPending) return;
    request.mutate(email.trim(), {
      onSuccess: (receipt) => onCodeSent(receipt.resendAfterSeconds),
      onError(error) {
        // The address received a code within the last minute, and that code is still valid.
        if (hasErrorCode(error, 'resend_too_soon')) onCodeSent(error.retryAfterSeconds ?? 0);
      },
    });
  }

  return (
    <PanelScreen
      overline={text.overline}
      title={text.emailTitle}
      subtitle={text.emailSubtitle}
      navigation={
        <IconButton
          icon={X}
          variant="translucent"
          accessibilityLabel={strings.common.close}
          onPress={navigateBack}
        />
      }
      footer={
        <Button
          label={text.sendCode}
          isDisabled={isEmpty}
          isLoading={request.isPending}
          onPress={requestCode}
        />
      }
    >
      <TextField
        label={text.emailLabel}
        placeholder={text.emailPlaceholder}
        error={request.error ? getErrorMessage(request.error) : undefined}
        value={email}
        onChangeText={(typedText) => {
          request.reset();
          onChangeEmail(typedText);
        }}
        onSubmitEditing={requestCode}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        inputMode="email"
      />
    </PanelScreen>
  );
}
