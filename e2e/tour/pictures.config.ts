import { defineConfig } from '@playwright/test';
import config from '../../playwright.config';

export default defineConfig(config, {
  testDir: '.',
  testMatch: 'pictures.ts',
  outputDir: '../../.cache/pictures',
  workers: 1,
  use: { deviceScaleFactor: 2 },
});
