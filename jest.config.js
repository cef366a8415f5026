const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'escape-goat',
  'lucide-react-native',
  'p-limit',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];
const transformIgnorePatterns = [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`];
const PLATFORM_INDEPENDENT_DIRECTORIES = ['<rootDir>/src/domain', '<rootDir>/src/storage'];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testPathIgnorePatterns: PLATFORM_INDEPENDENT_DIRECTORIES,
    resolver: 'react-native-worklets/jest/resolver',
    // Metro loads gesture-handler from its src/ directory; Jest must load the same copy.
    moduleNameMapper: {
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: {
      // The preset's transform plus React Compiler, so that tests run the code that ships.
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
      '\\.mjs$': 'babel-jest',
    },
    transformIgnorePatterns,
    clearMocks: true,
  };
}

module.exports = {
  // On an empty cache, the first screen test also compiles React Native's lazily loaded modules.
  testTimeout: 180_000,
  projects: [
    { displayName: 'logic', roots: PLATFORM_INDEPENDENT_DIRECTORIES, transformIgnorePatterns },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
