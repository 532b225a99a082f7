import {defineConfig} from '@playwright/test';
import {BROWSER_OPTIONS} from './test/acceptance/support/browserOptions';

const PORT = 5274;

/** Runs against a production build, one browser at a time. */
export default defineConfig({
  outputDir: 'build/bench-results',
  reporter: 'list',
  workers: 1,
  timeout: 30 * 60_000,
  expect: {timeout: 60_000},
  use: {...BROWSER_OPTIONS, baseURL: `http://localhost:${PORT}`},
  webServer: {
    command: `npx vite build dev/browser --logLevel error && npx vite preview dev/browser --port ${PORT} --strictPort`,
    port: PORT,
    timeout: 300_000,
  },
  projects: [
    {name: 'bench', testDir: 'test/bench', testMatch: '*.bench.js'},
    {name: 'stress', testDir: 'test/acceptance', testMatch: 'stress.spec.js'},
    {name: 'screenshots', testDir: 'test/screenshots', testMatch: '*.js'},
  ],
});
