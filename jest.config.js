const PACKAGES_TO_TRANSFORM = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@formatjs',
  '@gorhom',
  '@hookform',
  '@rn-primitives',
  '@shopify',
  'kdbush',
  'lucide-react-native',
  'nativewind',
  'supercluster',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev/testing'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/dev/testing/emptyModule.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
