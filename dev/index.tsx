import './browser/text-area.css';

import { registerRootComponent } from 'expo';

import { setApiBaseUrl } from '@/api/api-url';
import { App } from '@/shell/app';

import { preserveModalRoles } from './browser/modal-role';
import { devDevice } from './dev-device';
import { getDevApiUrl } from './settings';

preserveModalRoles();
setApiBaseUrl(getDevApiUrl());
registerRootComponent(() => <App device={devDevice} />);
