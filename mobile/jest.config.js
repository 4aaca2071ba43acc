// Name prefixes of the packages that are published as ES modules, JSX or TypeScript.
const untranspiledPackages = [
    'react-native',
    '@react-native',
    '@react-navigation',
    '@gorhom',
    '@notifee',
];

module.exports = {
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/test/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    transform: { '\\.ttf$': '<rootDir>/test/support/fontTransformer.js' },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
    // React Native loads modules lazily, so with a cold cache the first test also transpiles them.
    testTimeout: 120_000,
};
