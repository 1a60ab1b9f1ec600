const ESM_ONLY_PACKAGES = ['uuid', 'adhan', 'cookie', 'nodemailer', 'fastify-type-provider-zod', '@formatjs'];

module.exports = {
  testEnvironment: 'node',
  roots: ['src', 'content', 'server', 'dev', 'test'],
  testMatch: ['**/*.test.ts'],
  setupFiles: ['./test/seedPropertyTests.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
  maxWorkers: '100%',
  testTimeout: 60_000,
};
