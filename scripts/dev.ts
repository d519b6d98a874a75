// Starts the development server, then Expo. `--lan` opens both to the local network; any other
// argument goes to `expo start`.
import { spawn, spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const DEFAULT_API_PORT = '8080';
const READINESS_POLL_INTERVAL_MS = 250;

const INSTRUCTIONS = `The Google button opens the demo member, and the Apple button an empty one.
Press w to open the app in a browser.
`;

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return lanInterface?.address ?? exitWithError('--lan needs a network connection');
}

// `go run` would not pass SIGTERM on to the server.
function buildServer(): string {
  const outputPath = path.resolve('server/bin/dev');
  const { error, status } = spawnSync('go', ['-C', 'server', 'build', '-o', outputPath, './dev'], {
    stdio: 'inherit',
  });
  if (error) exitWithError('missing prerequisite: Go is not on PATH');
  if (status !== 0) process.exit(1);
  return outputPath;
}

/** This script exits with the child, and the child with this script. */
function startProcess(command: string, args: string[], cwd: string, env: object): void {
  const child = spawn(command, args, { cwd, stdio: 'inherit', env: { ...env, ...process.env } });
  child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  process.on('exit', () => child.kill());
}

async function waitUntilReady(url: string): Promise<void> {
  let response: Response | null = null;
  while (!response?.ok) {
    await sleep(READINESS_POLL_INTERVAL_MS);
    response = await fetch(url).catch(() => null);
  }
}

async function startServers(expoArguments: string[]): Promise<void> {
  const isLan = expoArguments.includes('--lan');
  const apiPort = process.env.HTTP_ADDR?.split(':').at(-1) ?? DEFAULT_API_PORT;
  const serverSettings = isLan
    ? { HTTP_ADDR: `0.0.0.0:${apiPort}`, PUBLIC_URL: `http://${findLanAddress()}:${apiPort}` }
    : {};

  startProcess(buildServer(), [], 'server', serverSettings);
  await waitUntilReady(`http://127.0.0.1:${apiPort}/readyz`);
  console.log(INSTRUCTIONS);

  if (!isLan) expoArguments.push('--localhost');
  startProcess('expo', ['start', ...expoArguments, '--dev-client', 'dev'], '.', {
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_PUBLIC_DEV_API_PORT: apiPort,
  });
}

process.on('SIGINT', () => process.exit());
process.on('SIGTERM', () => process.exit());
void startServers(process.argv.slice(2));
