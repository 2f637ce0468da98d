import { fileURLToPath } from 'node:url';

const BABEL_CONFIG_FILE = fileURLToPath(new URL('frontend/babel.config.js', import.meta.url));
const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@invertase',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  'uuid',
];

function buildProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: ['<rootDir>/frontend/src'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/dev/testing/jest/environment.cjs',
    resolver: '<rootDir>/dev/testing/jest/resolver.cjs',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jest/setUp.ts'],
    transform: { '\\.(m?js|tsx?)$': ['babel-jest', { configFile: BABEL_CONFIG_FILE }] },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  };
}

export default {
  projects: ['ios', 'android'].map(buildProject),
  testTimeout: 60_000,
  maxWorkers: 3,
};
