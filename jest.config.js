// Packages that are published only as untranspiled source or as ES modules.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify',
  'd3-',
  'internmap',
  'standard-navigation',
];

/** @param {'ios' | 'android'} platform */
function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    // Screens run under both presets. Logic does not depend on the platform, and runs once.
    testMatch: [platform === 'ios' ? '**/*.test.ts?(x)' : '**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // d3 is published as .mjs files, which the preset does not transform.
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`],
    // The tests use real sockets, so these resolve to their Node builds.
    moduleNameMapper: {
      '^axios$': require.resolve('axios'),
      '^ws$': require.resolve('ws', { paths: [require.resolve('engine.io')] }),
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
  // A worker otherwise grows past 2 GB, and freeing that can outlast Jest's 500 ms exit timeout.
  workerIdleMemoryLimit: '600MB',
};
