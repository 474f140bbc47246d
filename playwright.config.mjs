import { defineConfig } from '@playwright/test';
import { PHONE, launchOptions } from './e2e/chromium.mjs';

const PORT = 4719;

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  // Busy cores make the recorded audio drop out.
  workers: 2,
  reporter: 'list',
  use: {
    ...PHONE,
    actionTimeout: 15_000,
    baseURL: `http://localhost:${PORT}/`,
    launchOptions: launchOptions(),
  },
  webServer: {
    command: `vite preview --port ${PORT} --strictPort`,
    port: PORT,
  },
});
