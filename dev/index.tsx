import './browser/phone-behaviour.css';

import { registerRootComponent } from 'expo';

import { setApiBaseUrl } from '@/api/api-url';
import { App } from '@/shell/app';

import { devDevice } from './dev-device';
import { getDevApiUrl } from './settings';

setApiBaseUrl(getDevApiUrl());
registerRootComponent(() => <App device={devDevice} />);
