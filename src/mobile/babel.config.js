const { SETTING_NAMES } = require('./scripts/build-settings');

const INLINE_SETTINGS_PLUGIN = [
  'transform-inline-environment-variables',
  { include: SETTING_NAMES },
];

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Tests assign process.env at run time.
    ...(api.env('test') ? [] : [INLINE_SETTINGS_PLUGIN]),
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
});
