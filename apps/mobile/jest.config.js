const project = platform => {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babel] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/setup/environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...preset.transform, '\\.[jt]sx?$': [transformer, babel] },
    // These packages ship only as ES modules.
    transformIgnorePatterns: preset.transformIgnorePatterns.map(pattern =>
      pattern.replace('(?!(', '(?!(@noble|')
    ),
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/setup/native-modules.js'
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup/each-test.js']
  };
};

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/test/setup/bundle-backstage.js',
  testTimeout: 120_000
};
