import { router } from 'expo-router';
import FileSearch from 'lucide-react-native/icons/file-search';
import Phone from 'lucide-react-native/icons/phone';
import Ruler from 'lucide-react-native/icons/ruler';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';

import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

import { LegalScreen } from './legal-screen';
import { LegalSection } from './legal-section';

export function DisclaimerScreen(): ReactElement {
  const text = strings.legal.disclaimer;
  return (
    <LegalScreen text={text}>
      <Notice
        tone="warning"
        icon={Phone}
        title={text.emergencyTitle}
        message={text.emergencyMessage}
      />
      <LegalSection icon={Stethoscope} {...text.sections.doctor} />
      <LegalSection icon={Ruler} {...text.sections.ranges} />
      <LegalSection icon={FileSearch} {...text.sections.accuracy} />
      <LegalSection icon={Waypoints} {...text.sections.patterns} />
      <Button
        label={strings.legal.privacy.title}
        variant="plain"
        onPress={() => router.push('/privacy')}
      />
    </LegalScreen>
  );
}
