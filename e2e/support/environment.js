import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';

// The ports and the database derive from E2E_PORT, so that several checkouts can run at once.
const serverPort = Number(process.env.E2E_PORT ?? 8090);
const previewPort = serverPort + 1;

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_URL = `http://127.0.0.1:${serverPort}`;
export const PREVIEW_URL = `http://127.0.0.1:${previewPort}`;
export const TIME_ZONE = 'America/New_York';

const STARTUP_TIMEOUT_MS = 15 * 60_000;
// The headless shell comes first because it takes the least CPU time.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const command = CHROMIUM_NAMES.map((name) => `command -v ${name}`).join(' || ');
  try {
    return execFileSync('sh', ['-c', command], { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable');
  }
}

/** The Playwright configuration that tests and screenshots share. */
export const baseConfig = {
  testDir: path.join(ROOT_DIRECTORY, 'e2e'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: Math.max(2, Math.min(4, availableParallelism())),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // Software compositing takes less CPU time than an emulated GPU.
      args: ['--disable-gpu'],
    },
  },
  webServer: [
    {
      name: 'preview',
      command: `node scripts/servePreview.mjs ${previewPort}`,
      url: PREVIEW_URL,
      cwd: ROOT_DIRECTORY,
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      name: 'server',
      command: 'go -C server run ./dev -reset -visitors=false',
      url: `${SERVER_URL}/health/live`,
      cwd: ROOT_DIRECTORY,
      timeout: STARTUP_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGINT', timeout: 5000 },
      env: {
        HTTP_ADDR: `127.0.0.1:${serverPort}`,
        DATABASE_URL: `postgres:///covedesk_e2e_${serverPort}`,
        PUBLIC_URL: SERVER_URL,
        PREVIEW_URL,
      },
    },
  ],
};
