import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';

import { strings } from '@/i18n';

import { IconButton } from '../icon-button';
import { useAndroidBack } from '../use-android-back';

/** Returns to an earlier step of the same PanelScreen route, also on Android back. */
export function PreviousStepButton({ onPress }: { onPress: () => void }): ReactElement {
  useAndroidBack(onPress);
  return (
    <IconButton
      icon={ChevronLeft}
      variant="translucent"
      accessibilityLabel={strings.common.back}
      onPress={onPress}
    />
  );
}
