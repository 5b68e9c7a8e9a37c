import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/find-chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.cache/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: { width: 375, height: 812 },
    locale: 'en-PK',
    // Far from Pakistan, so that any use of the browser's own zone shows.
    timezoneId: 'Pacific/Auckland',
    permissions: ['geolocation', 'camera', 'microphone'],
    geolocation: { latitude: 31.52, longitude: 74.35, accuracy: 20 },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream'],
    },
  },
});
