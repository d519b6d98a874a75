import { useState, type ReactElement } from 'react';

import { hasErrorCode } from '@/api/api-error';
import { useIsOnline } from '@/api/connectivity';
import { getErrorMessage } from '@/api/error-message';
import { strings } from '@/i18n';
import { Dialog } from '@/ui/dialog';
import { TextField } from '@/ui/text-field';
import { useDeferredAction } from '@/ui/use-deferred-action';

const text = strings.reports.add.password;

interface PasswordDialogProps {
  /** The upload's last failure. */
  error: unknown;
  isOpen: boolean;
  onClose: () => void;
  /** Runs after the dialog has closed, because the upload may open another overlay. */
  onSubmit: (password: string) => void;
}

export function PasswordDialog({
  error,
  onSubmit,
  ...controls
}: PasswordDialogProps): ReactElement {
  const isOnline = useIsOnline();
  const [password, setPassword] = useState('');
  const { deferAction, runDeferredAction } = useDeferredAction();
  const canSubmit = isOnline && password !== '';

  function submitPassword(): void {
    if (!canSubmit) return;
    deferAction(() => onSubmit(password));
    controls.onClose();
  }

  return (
    <Dialog
      {...controls}
      title={text.title}
      message={text.message}
      confirmAction={{ label: text.submit, isDisabled: !canSubmit, onPress: submitPassword }}
      onClosed={() => {
        setPassword('');
        runDeferredAction();
      }}
    >
      <TextField
        label={text.label}
        error={hasErrorCode(error, 'password_incorrect') ? getErrorMessage(error) : undefined}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        secureTextEntry
      />
    </Dialog>
  );
}
