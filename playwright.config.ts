import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = Number(process.env.PREVIEW_PORT ?? 8082);
const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (executablePath) return executablePath;
  throw new Error(`None of ${BROWSER_COMMANDS.join(', ')} is on PATH, and CHROMIUM_PATH is unset`);
}

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    { name: 'tests', testMatch: '**/*.{spec,screens}.ts' },
    { name: 'screenshots', testMatch: '**/*.screens.ts' },
    {
      name: 'screenshots-small',
      testMatch: '**/*.screens.ts',
      use: { viewport: { width: 320, height: 568 } },
    },
  ],
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    permissions: ['camera'],
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--use-fake-device-for-media-stream',
      ],
    },
  },
  webServer: {
    command: `npx expo start dev --dev-client --localhost --port ${PORT}`,
    url: `http://localhost:${PORT}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});
