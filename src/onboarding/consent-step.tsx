import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Hand from 'lucide-react-native/icons/hand';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useUpdateAccountMutation } from '@/auth/account-hooks';
import { DISCLAIMER_VERSION } from '@/auth/session-store';
import { strings } from '@/i18n';
import { LegalLinks } from '@/legal/legal-links';
import { PanelScreen } from '@/ui/brand/panel-screen';
import { PreviousStepButton } from '@/ui/brand/previous-step-button';
import { Button } from '@/ui/button';
import { Divider } from '@/ui/card';
import { Checkbox } from '@/ui/checkbox';
import { FeatureRow } from '@/ui/feature-row';
import { ErrorNotice } from '@/ui/request-error';

import type { PersonalDetails } from './personal-details';

interface ConsentStepProps {
  /** Sent only together with the consent. */
  details: PersonalDetails;
  onBack: () => void;
}

export function ConsentStep({ details, onBack }: ConsentStepProps): ReactElement {
  const text = strings.onboarding.consent;
  const [isAgreed, setIsAgreed] = useState(false);
  const update = useUpdateAccountMutation();

  return (
    <PanelScreen
      overline={strings.onboarding.step(2)}
      title={text.title}
      navigation={<PreviousStepButton onPress={onBack} />}
    >
      <View className="gap-4">
        <FeatureRow icon={BookOpenText} {...text.education} />
        <FeatureRow icon={ShieldCheck} {...text.privacy} />
        <FeatureRow icon={Hand} {...text.control} />
      </View>
      <View className="gap-1">
        <LegalLinks />
        <Divider />
        <Checkbox label={text.agreement} isChecked={isAgreed} onChange={setIsAgreed} />
      </View>
      <ErrorNotice error={update.error} />
      <Button
        label={text.accept}
        isDisabled={!isAgreed}
        isLoading={update.isPending}
        onPress={() => update.mutate({ ...details, acceptedDisclaimerVersion: DISCLAIMER_VERSION })}
      />
    </PanelScreen>
  );
}
