import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/chromium';

const port = Number(process.env.TEST_PORT ?? 4317);
const buildDirectory = 'build/test';
const viteOptions = `--config dev/vite.config.mts --outDir ../${buildDirectory} --logLevel warn`;

// A development build reports the warnings of `npm run dev` and loads faster.
const serverCommands = [
  `vite build ${viteOptions} --mode development --minify false --emptyOutDir`,
  `storybook build --config-dir dev/.storybook --output-dir ${buildDirectory}/stories --test --loglevel error`,
  `vite preview ${viteOptions} --port ${port} --strictPort`,
];

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    viewport: { width: 1600, height: 900 },
  },
  webServer: {
    command: serverCommands.join(' && '),
    env: { NODE_ENV: 'development' },
    url: `http://127.0.0.1:${port}`,
    timeout: 180_000,
  },
});
