import { useState } from 'react';

import { hasErrorCode } from '@/api/api-error';
import { getErrorMessage } from '@/api/error-message';

import { useRequestEmailCodeMutation, useVerifyEmailCodeMutation } from '../sign-in-hooks';
import { CODE_LENGTH } from './code-field';
import { useCountdown } from './countdown';

interface CodeEntry {
  code: string;
  errorMessage: string | undefined;
  isVerifying: boolean;
  isResent: boolean;
  canResend: boolean;
  resendSeconds: number;
  lockoutSeconds: number;
  /** Stores the typed digits, and verifies them once the code is complete. */
  changeCode: (code: string) => void;
  verifyCode: (code: string) => void;
  resendCode: () => void;
}

export function useCodeEntry(email: string, resendAfterSeconds: number): CodeEntry {
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const resendDelay = useCountdown(resendAfterSeconds);
  const lockout = useCountdown();
  const request = useRequestEmailCodeMutation();
  const verification = useVerifyEmailCodeMutation();

  function handleError(error: Error): void {
    // After a network failure the code stays in the field for a retry.
    if (hasErrorCode(error, 'code_incorrect', 'code_expired', 'email_locked')) setCode('');
    if (hasErrorCode(error, 'email_locked')) lockout.startCountdown(error.retryAfterSeconds ?? 0);
    else setErrorMessage(getErrorMessage(error));
  }

  function verifyCode(completeCode: string): void {
    setErrorMessage(undefined);
    request.reset();
    verification.mutate({ email, code: completeCode }, { onError: handleError });
  }

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH) verifyCode(nextCode);
  }

  function resendCode(): void {
    setCode('');
    setErrorMessage(undefined);
    request.mutate(email, {
      onSuccess: (receipt) => resendDelay.startCountdown(receipt.resendAfterSeconds),
      onError: handleError,
    });
  }

  return {
    code,
    errorMessage,
    isVerifying: verification.isPending,
    isResent: request.isSuccess,
    canResend:
      resendDelay.remainingSeconds === 0 && lockout.remainingSeconds === 0 && !request.isPending,
    resendSeconds: resendDelay.remainingSeconds,
    lockoutSeconds: lockout.remainingSeconds,
    changeCode,
    verifyCode,
    resendCode,
  };
}
