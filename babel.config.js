module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Tests mock `@env`, so that a developer's .env cannot affect them.
    ...(api.env('test') ? [] : [['module:react-native-dotenv', {quiet: true}]]),
    // Metro cannot parse zod's `export * as` without this plugin.
    '@babel/plugin-transform-export-namespace-from',
    // Bundles only the Paper modules that are imported.
    ...(api.env('production') ? ['react-native-paper/babel'] : []),
    'react-native-worklets/plugin',
  ],
});
