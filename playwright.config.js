const { defineConfig } = require('@playwright/test');
const { baseConfig } = require('./e2e/support/baseConfig');

module.exports = defineConfig({
  ...baseConfig,
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'pdf', testDir: 'e2e/pdf', use: { isMobile: false } },
  ],
});
