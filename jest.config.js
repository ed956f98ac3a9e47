const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify',
  '@lobehub',
];

const pathAliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
};

function createNativeProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      ...pathAliases,
      // Metro resolves these packages to their sources. Their precompiled builds fail the worklets transform.
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/src/{domain,application}/**/*.test.ts'],
      moduleNameMapper: pathAliases,
    },
    createNativeProject('ios', ['<rootDir>/src/{presentation,infrastructure}/**/*.test.{ts,tsx}']),
    createNativeProject('android', [
      '<rootDir>/src/presentation/acceptance/*.test.tsx',
      '<rootDir>/src/infrastructure/**/*.test.ts',
    ]),
  ],
};
