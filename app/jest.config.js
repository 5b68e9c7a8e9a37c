const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@dr.pogodin',
  '@noble',
  'lucide-react-native',
  'nitro-core',
  'standard-navigation',
  'styled-components',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test', '<rootDir>/src'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {
        configFile: require.resolve('./babel.config.js'),
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: [
    '<rootDir>/test/support/native-mocks.ts',
    '<rootDir>/test/support/ui-mocks.ts',
  ],
  testTimeout: 120_000,
};
