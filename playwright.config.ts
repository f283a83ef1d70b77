import { defineConfig } from '@playwright/test';
import which from 'which';
import { getPortOffset, getServicePorts } from './dev/servicePorts';

const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
if (!executablePath) throw new Error('"chromium" is not on PATH. Install it or set CHROMIUM_PATH.');

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `.dev/${getPortOffset()}/playwright`,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${getServicePorts(getPortOffset()).app}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args: ['--disable-gpu', '--disable-quic'] },
  },
});
