import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { useConnectivity } from '@/api/connectivity';
import { strings } from '@/i18n';
import { Banner } from '@/ui/banner';

export function ConnectivityBanner(): ReactElement | null {
  switch (useConnectivity()) {
    case 'offline':
      return <Banner icon={WifiOff} message={strings.errors.offlineBanner} />;
    case 'unreachable':
      return <Banner icon={CloudOff} message={strings.errors.unreachableBanner} />;
    case 'online':
      return null;
  }
}
