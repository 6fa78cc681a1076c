import { configDefaults, defineProject } from 'vitest/config';

// The embedded database runs one transaction at a time, so races show only on a server.
const needPostgres = process.env.TEST_DATABASE_URL ? [] : ['**/*.postgres.test.ts'];

export default defineProject({
  test: {
    name: 'server',
    exclude: [...configDefaults.exclude, ...needPostgres],
    globalSetup: ['test/global-setup.ts'],
    setupFiles: ['test/setup.ts'],
    // Files share their worker's modules, and with them its open database and its map.
    isolate: false,
    sequence: { groupOrder: 1 },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
