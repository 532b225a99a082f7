import {defineConfig} from '@playwright/test';
import {BROWSER_OPTIONS} from './test/acceptance/support/browserOptions';

const PORT = 5273;

export default defineConfig({
  testDir: 'test/acceptance',
  outputDir: 'build/test-results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // Software rendering uses several cores per browser.
  workers: '50%',
  timeout: 240_000,
  expect: {timeout: 20_000, toPass: {timeout: 20_000}},
  use: {...BROWSER_OPTIONS, baseURL: `http://localhost:${PORT}`},
  webServer: {
    // With its own cache, this server can run beside a developer's.
    command: `npm run dev -- --port ${PORT} --strictPort --bypass-lock`,
    env: {VITE_CACHE_DIRECTORY: '../../node_modules/.vite-test'},
    port: PORT,
  },
});
