const transform = { '\\.[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] };
const modulePathIgnorePatterns = ['<rootDir>/dist/', '<rootDir>/dev/.data/'];

const onNode = (displayName, testMatch) => ({
  displayName,
  testMatch,
  transform,
  transformIgnorePatterns: ['/node_modules/(?!devalue)'],
  modulePathIgnorePatterns,
});

const onPhone = (platform, testMatch) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(lucide-react-native|standard-navigation|devalue|@gorhom|'),
    ),
    setupFiles: ['<rootDir>/test/support/phoneMocks.js'],
    modulePathIgnorePatterns,
  };
};

module.exports = {
  testTimeout: 90_000,
  projects: [
    onNode('logic', ['<rootDir>/{domain,data,api,functions,scripts,test}/**/__tests__/*.test.ts']),
    onPhone('ios', [
      '<rootDir>/{navigation,screens,components,theme,hooks,stores,device}/**/__tests__/*.test.{ts,tsx}',
    ]),
    onPhone('android', ['<rootDir>/device/**/__tests__/*.test.{ts,tsx}']),
  ],
};
