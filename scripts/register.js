// Lets Node run the app's ES modules: node -r ./scripts/register.js script.js
require('@babel/register')({
  // The app's preset targets Metro, which bundles `import()` itself.
  configFile: false,
  plugins: [
    '@babel/plugin-transform-dynamic-import',
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-modules-commonjs',
  ],
});
