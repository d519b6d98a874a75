import { registerRootComponent } from 'expo';

import { requireSecureUrl, setApiBaseUrl } from '@/api/api-url';
import { config } from '@/config';
import { nativeDevice } from '@/device/native-device';
import { App } from '@/shell/app';

setApiBaseUrl(requireSecureUrl(config.apiUrl));
registerRootComponent(() => <App device={nativeDevice} />);
