import {execSync} from 'node:child_process';

import {defineConfig} from '@playwright/test';

import {largeViewport, type SceneOptions} from './e2e/support/sceneOptions';

// Workers inherit the id, which keeps concurrent runs apart.
process.env.E2E_RUN_ID ??= String(process.pid);

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync(
    'command -v chromium || command -v chromium-browser || command -v google-chrome || ' +
      '{ echo "Chromium is not on PATH. Set CHROMIUM_PATH." >&2; exit 1; }',
    {encoding: 'utf8'},
  ).trim();

const scenes = {testMatch: 'screenshots/*.scene.ts', timeout: 600_000};

export default defineConfig<SceneOptions>({
  testDir: 'e2e',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? '50%' : 1,
  // The second reporter accepts a retry only after a hang of the browser itself.
  retries: process.env.CI ? 1 : 0,
  reporter: [['list'], ['./e2e/support/flakyTestReporter.ts']],
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    viewport: largeViewport,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {
      executablePath: chromiumPath,
      // MapLibre needs WebGL. The rest of the page is faster without an emulated GPU.
      args: [
        '--use-angle=swiftshader',
        '--enable-unsafe-swiftshader',
        '--disable-gpu-compositing',
      ],
    },
  },
  projects: [
    {name: 'e2e', testMatch: '*.spec.ts'},
    {name: 'accessibility', ...scenes, use: {sceneMode: 'accessibility'}},
    {
      name: 'screenshots',
      ...scenes,
      use: {sceneMode: 'all', deviceScaleFactor: 2},
    },
    {name: 'screenshots-yellow', ...scenes, use: {sceneMode: 'yellow'}},
    {name: 'screenshots-quick', ...scenes, use: {sceneMode: 'quick'}},
  ],
});
