module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod 4 uses `export * as`, which the preset leaves in place and Metro cannot bundle.
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    ['transform-inline-environment-variables', { include: ['MAPBOX_TOKEN'] }],
  ],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
