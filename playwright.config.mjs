import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium.mjs';

const port = Number(process.env.PREVIEW_PORT ?? 4173);

function createScreenshotProject(width, height) {
  return {
    name: `screenshots-${width}`,
    testDir: 'e2e/screenshots',
    timeout: 240_000,
    use: { viewport: { width, height }, deviceScaleFactor: 2 },
  };
}

export default defineConfig({
  outputDir: 'build/playwright',
  reporter: 'list',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    createScreenshotProject(320, 640),
    createScreenshotProject(390, 844),
  ],
  webServer: {
    command: `npx vite build --config dev/vite.config.mjs && npx vite preview --config dev/vite.config.mjs --port ${port} --strictPort`,
    port,
    timeout: 300_000,
  },
});
