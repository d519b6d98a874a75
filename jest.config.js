const { availableParallelism } = require('node:os');

const MAX_WORKER_COUNT = 4;

// Packages that publish untranspiled source, as prefixes of their names.
const TRANSPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@kingstinct',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/test/mock-native-modules.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/empty-stylesheet.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

// Read when modules load, so they are set before Jest starts its workers.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'Asia/Singapore';

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
  // The default leaves one of two cores idle.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
};
