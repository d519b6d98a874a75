import { useState, type ReactElement } from 'react';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function EmailCodeScreen(): ReactElement {
  const [email, setEmail] = useState('');
  const [resendAfterSeconds, setResendAfterSeconds] = useState<number | null>(null);

  if (resendAfterSeconds === null) {
    return <EmailStep email={email} onChangeEmail={setEmail} onCodeSent={setResendAfterSeconds} />;
  }
  return (
    <CodeStep
      email={email.trim()}
      resendAfterSeconds={resendAfterSeconds}
      onBack={() => setResendAfterSeconds(null)}
    />
  );
}
