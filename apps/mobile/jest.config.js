const SCRIPTS = '\\.[jt]sx?$';

const project = platform => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/setup/environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '^@/(.*)': '<rootDir>/src/$1',
      '^@assets/(.*)': '<rootDir>/assets/$1',
      // The source, as Metro takes it. In the compiled copy Babel cannot find all of the worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable'
    },
    transform: { [SCRIPTS]: ['<rootDir>/test/setup/transformer.js', preset.transform[SCRIPTS][1]] },
    // @noble ships only ES modules.
    transformIgnorePatterns: preset.transformIgnorePatterns.map(pattern =>
      pattern.replace('(?!(', '(?!(@noble|')
    ),
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/setup/native-modules.js'
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup/each-test.js']
  };
};

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/test/setup/bundle-backstage.js',
  // One fewer than the cores, which is the default, would leave half of a small machine idle.
  maxWorkers: '100%',
  testTimeout: 240_000
};
