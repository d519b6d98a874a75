import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, notifyManager } from '@tanstack/react-query';
import { act, cleanupAsync } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import type { ComponentType } from 'react';

import { setApiBaseUrl } from '@/api/api-url';
import { useConnectivityStore } from '@/api/connectivity';
import { setCredentials } from '@/api/credentials';
import { queryClient } from '@/api/query-client';
import { stopQueryPersistence } from '@/api/query-persistence';
import { startSession } from '@/auth/session';
import { useSessionStore } from '@/auth/session-store';
import { DeviceContext } from '@/device/device';
import { hideToast } from '@/ui/toast';

import { createSession } from './api/account';
import { InMemoryApi } from './api/in-memory-api';
import type { ApiState } from './api/state';
import { installFakeAppState } from './app-state';
import { createFakeDevice, type FakeDevice } from './fake-device';
import { FakeWebSocket } from './fake-web-socket';

export interface TestEnvironment {
  server: InMemoryApi;
  device: FakeDevice;
}

interface LaunchOptions {
  url?: string;
  /** A component to show instead of a screen, signed in and inside every provider. */
  component?: ComponentType;
}

interface RenderOptions extends LaunchOptions {
  /** The records that the in-memory API starts with. */
  state?: Partial<ApiState>;
  isSignedIn?: boolean;
  /** Runs before the first render, to make a route fail or to change an adapter. */
  prepare?: (environment: TestEnvironment) => void;
}

// The router loads a screen on first use. With a cold cache, that would transform its modules
// inside a test's timeout.
const loadRoute = getMockContext('app');
loadRoute.keys().forEach((routePath) => loadRoute(routePath));

// Queries notify their components from a timer, which `userEvent` can run outside `act`.
notifyManager.setNotifyFunction((notify) => act(notify));

/** Advances Jest's fake timers and renders what follows from it. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Discards what the app holds in memory, as when the system ends its process. */
async function terminateApp() {
  await cleanupAsync();
  stopQueryPersistence();
  setCredentials(null);
  queryClient.clear();
  focusManager.setFocused(true);
  useSessionStore.setState(useSessionStore.getInitialState());
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  hideToast();
}

/** Starts the app from what `device` has stored. A second call is a cold start. */
export async function launchApp(
  { server, device }: TestEnvironment,
  { component, url = component ? '/test-component' : '/' }: LaunchOptions = {},
) {
  await terminateApp();
  const view = renderRouter(
    { appDir: 'app', overrides: component ? { '(app)/test-component': component } : {} },
    {
      initialUrl: url,
      wrapper: ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>,
    },
  );
  // The first pass restores the session, and the second answers the first screen's requests.
  await advanceTime(1);
  await advanceTime(1);
  return { server, device, getPathname: view.getPathnameWithParams };
}

/** Connects the API client to a new in-memory API, on a phone with nothing stored. */
export async function createTestEnvironment(state?: Partial<ApiState>): Promise<TestEnvironment> {
  jest.useFakeTimers({ now: state?.now });
  await terminateApp();
  await AsyncStorage.clear();
  const server = new InMemoryApi(state);
  Object.assign(globalThis, { fetch: server.fetch, WebSocket: FakeWebSocket });
  setApiBaseUrl('https://api.terang.example');
  installFakeAppState();
  return { server, device: createFakeDevice(server) };
}

/** Renders the real routes and providers on fake adapters, under Jest's fake timers. */
export async function renderApp({
  state,
  isSignedIn = true,
  prepare,
  ...launchOptions
}: RenderOptions = {}) {
  const environment = await createTestEnvironment(state);
  if (isSignedIn) await startSession(environment.device, createSession(environment.server));
  prepare?.(environment);
  return launchApp(environment, launchOptions);
}
