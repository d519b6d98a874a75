// Exports both entry points for iOS and Android, checks their contents and prints their sizes.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const PROJECT_DIRECTORIES = { production: '.', development: 'dev' };
const OUTPUT_DIRECTORY = '.expo/bundles';
const BYTES_PER_MEGABYTE = 1_000_000;

const TOOLING_PATH_PATTERN = /^\/?(dev|e2e|test)\/|^\/?src\/.*\.test\./;
// Source code builds this name at run time, so only a compiled stylesheet contains it whole.
const COMPILED_STYLE_MARKER = '--color-accent-tint';

interface Bundle {
  bytecode: Buffer;
  sourcePaths: string[];
}

function exportProject(projectDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const outputArguments = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync('expo', ['export', ...platformArguments, ...outputArguments, projectDirectory], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function readBundle(projectDirectory: string, platform: string): Bundle {
  const outputDirectory = path.join(projectDirectory, OUTPUT_DIRECTORY);
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  return {
    bytecode: readFileSync(bundlePath),
    sourcePaths: JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources,
  };
}

function checkProductionSources({ sourcePaths }: Bundle): void {
  assert.ok(
    sourcePaths.includes('/src/device/native-device.ts'),
    'expected /src/device/native-device.ts among the production sources',
  );
  const toolingPaths = sourcePaths.filter((sourcePath) => TOOLING_PATH_PATTERN.test(sourcePath));
  assert.deepEqual(toolingPaths, [], `production bundle contains ${toolingPaths.join(', ')}`);
}

for (const [entryPoint, projectDirectory] of Object.entries(PROJECT_DIRECTORIES)) {
  exportProject(projectDirectory);
  for (const platform of PLATFORMS) {
    const bundle = readBundle(projectDirectory, platform);
    const bundleName = `${entryPoint} ${platform}`;
    assert.ok(bundle.bytecode.includes(COMPILED_STYLE_MARKER), `${bundleName} has no styles`);
    if (entryPoint === 'production') checkProductionSources(bundle);
    const megabytes = (bundle.bytecode.length / BYTES_PER_MEGABYTE).toFixed(2);
    console.log(`${bundleName}: ${megabytes} MB of Hermes bytecode`);
  }
}
