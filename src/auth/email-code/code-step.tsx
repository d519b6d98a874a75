import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '@/i18n';
import { PanelScreen } from '@/ui/brand/panel-screen';
import { PreviousStepButton } from '@/ui/brand/previous-step-button';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { TextButton } from '@/ui/text-button';

import { CODE_LENGTH, CodeField } from './code-field';
import { formatCountdown } from './countdown';
import { useCodeEntry } from './use-code-entry';

interface CodeStepProps {
  email: string;
  resendAfterSeconds: number;
  onBack: () => void;
}

export function CodeStep({ email, resendAfterSeconds, onBack }: CodeStepProps): ReactElement {
  const text = strings.auth.emailCode;
  const entry = useCodeEntry(email, resendAfterSeconds);
  const isLocked = entry.lockoutSeconds > 0;

  const footer = (
    <>
      {!isLocked && (
        <Button
          label={text.signIn}
          isDisabled={entry.code.length < CODE_LENGTH}
          isLoading={entry.isVerifying}
          onPress={() => entry.verifyCode(entry.code)}
        />
      )}
      <View className="-mb-2 flex-row flex-wrap items-center justify-between gap-x-4 px-1">
        {entry.resendSeconds > 0 && !isLocked ? (
          <Text variant="overline" color="tertiary" isNumeric>
            {text.resendIn(formatCountdown(entry.resendSeconds))}
          </Text>
        ) : (
          <TextButton
            label={text.resend}
            isDisabled={!entry.canResend}
            onPress={entry.resendCode}
          />
        )}
        <TextButton label={text.changeEmail} onPress={onBack} />
      </View>
    </>
  );

  return (
    <PanelScreen
      overline={text.overline}
      title={isLocked ? text.lockedHeading : text.codeTitle}
      subtitle={isLocked ? undefined : text.codeSubtitle(email)}
      navigation={<PreviousStepButton onPress={onBack} />}
      footer={footer}
    >
      {isLocked ? (
        <Notice
          tone="danger"
          icon={Lock}
          title={text.lockedTitle}
          message={text.lockedMessage(Math.ceil(entry.lockoutSeconds / 60))}
        />
      ) : (
        <CodeField
          code={entry.code}
          onChange={entry.changeCode}
          error={entry.errorMessage}
          hint={entry.isResent ? text.resent : undefined}
        />
      )}
    </PanelScreen>
  );
}
