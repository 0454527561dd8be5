const { defineConfig } = require('@playwright/test');
const { baseConfig } = require('./e2e/support/baseConfig');

module.exports = defineConfig({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    {
      name: 'narrow-de',
      use: { viewport: { width: 320, height: 640 }, locale: 'de-DE' },
    },
    { name: 'tablet', use: { viewport: { width: 768, height: 1024 } } },
  ],
});
