const NODE_DIRECTORIES = '{backup,database,document,domain,i18n,store}';

module.exports = {
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [`<rootDir>/__tests__/${NODE_DIRECTORIES}/**/*.test.js`],
    },
  ],
};
