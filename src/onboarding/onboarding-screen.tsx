import { useState, type ReactElement } from 'react';

import type { User } from '@/api/schema';
import { useSignOutMutation } from '@/auth/account-hooks';
import { useUser } from '@/auth/session-store';
import { strings } from '@/i18n';
import { PanelScreen } from '@/ui/brand/panel-screen';
import { Button } from '@/ui/button';

import { ConsentStep } from './consent-step';
import { usePersonalDetailsForm, type PersonalDetails } from './personal-details';
import { PersonalDetailsFields } from './personal-details-fields';

function OnboardingSteps({ user }: { user: User }): ReactElement {
  const text = strings.onboarding;
  const form = usePersonalDetailsForm(user);
  const signOut = useSignOutMutation();
  const [details, setDetails] = useState<PersonalDetails | null>(null);

  if (details) return <ConsentStep details={details} onBack={() => setDetails(null)} />;
  return (
    <PanelScreen
      overline={text.step(1)}
      title={text.details.title}
      subtitle={text.details.subtitle}
      navigation={
        <Button
          label={text.signOut}
          variant="tinted"
          size="compact"
          isLoading={signOut.isPending}
          onPress={signOut.mutate}
        />
      }
      footer={
        <Button
          label={strings.common.continue}
          onPress={form.handleSubmit((values) => setDetails(values))}
        />
      }
    >
      <PersonalDetailsFields form={form} />
    </PanelScreen>
  );
}

export function OnboardingScreen(): ReactElement | null {
  const user = useUser();
  return user ? <OnboardingSteps user={user} /> : null;
}
