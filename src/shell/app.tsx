import '../../global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { DeviceContext, type Device } from '@/device/device';

void preventAutoHideAsync();

export function App({ device }: { device: Device }): ReactElement {
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={require.context('../../app')} />
    </DeviceContext>
  );
}
