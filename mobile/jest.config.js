// Runs the code that needs React Native or Expo, once as each phone system.
const project = (system) => {
    const preset = require(`jest-expo/${system}/jest-preset`);
    return {
        preset: `jest-expo/${system}`,
        displayName: system,
        testMatch: ['**/*.expo.test.ts?(x)'],
        setupFiles: ['<rootDir>/testing/nativeModules.ts'],
        moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', ...preset.moduleNameMapper },
        transformIgnorePatterns: [],
    };
};

// A first run transforms React Native inside the test that imports it.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000 };
