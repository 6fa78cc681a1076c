const shippedAsSource = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@notifee',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
];

const icons = require.resolve('lucide-react-native').replace(/[\\/]dist[\\/].*/, '/dist/cjs/icons');

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native-modules.js'],
  moduleNameMapper: { '^lucide-react-native/icons/(.*)$': `${icons}/$1.js` },
  transformIgnorePatterns: [`/node_modules/(?!${shippedAsSource.join('|')})`],
});

module.exports = {
  // The first render of the whole app compiles every screen.
  testTimeout: 120_000,
  projects: [
    project('ios'),
    project('android'),
    { displayName: 'native configuration', roots: ['<rootDir>/test'], testEnvironment: 'node' },
  ],
};
