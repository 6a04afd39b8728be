const expoPreset = require('jest-expo/jest-preset');

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
};

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{mobile/screens,mobile/platform,acceptance}/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/support/phoneEnvironment.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhoneTests.ts'],
    // These two ship ES modules.
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(victory|uuid|'),
    ),
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: [
        '<rootDir>/test/{domain,server,contract,mobile/services,mobile/config,browser}/**/*.test.ts',
      ],
    },
    { ...nodeProject, displayName: 'gateway', testMatch: ['<rootDir>/test/gateway/*.test.ts'] },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
