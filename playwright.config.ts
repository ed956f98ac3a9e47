import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/find-chromium';
import type { DeviceOptions } from './e2e/support/test';

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);

const PHONE = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } };
const TABLET_INSETS = { top: 24, bottom: 20 };

const SCREENSHOT_DEVICES = {
  'small-phone': { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
  phone: PHONE,
  'large-text': { ...PHONE, fontScale: 2 },
  'tablet-portrait': { viewport: { width: 834, height: 1194 }, safeAreaInsets: TABLET_INSETS },
  'tablet-landscape': { viewport: { width: 1194, height: 834 }, safeAreaInsets: TABLET_INSETS },
};

export default defineConfig<DeviceOptions>({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    locale: 'en-GB',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  webServer: { command: `sirv dev/dist --dev --quiet --host 127.0.0.1 --port ${PORT}`, port: PORT },
  projects: [
    { name: 'e2e', testDir: 'e2e/flows', use: PHONE },
    { name: 'benchmark', testDir: 'benchmarks', use: PHONE, fullyParallel: false, timeout: 600_000 },
    ...Object.entries(SCREENSHOT_DEVICES).map(([name, use]) => ({ name, testDir: 'e2e/screenshots', use })),
  ],
});
