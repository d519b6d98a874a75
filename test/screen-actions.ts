import { act, fireEvent, screen } from '@testing-library/react-native';

import { motion } from '@/ui/tokens';

import type { FakeDevice } from './fake-device';
import { advanceTime } from './render-app';

/** Lets a request finish, an overlay close, and the action deferred until then run. */
async function finishTransitions() {
  for (const durationMs of [1, motion.overlayMs, 1, 1]) await advanceTime(durationMs);
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function pressControl(role: 'button' | 'checkbox' | 'radio', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await finishTransitions();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(1);
}

export async function disconnectNetwork(device: FakeDevice) {
  await act(async () => device.networkMonitor.setConnected(false));
}
