import { defineConfig } from '@playwright/test';

import { baseConfig } from './support/environment';

const VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  arabic: { locale: 'ar-EG' },
  german: { locale: 'de-DE' },
};

const PHONES = [
  { suffix: '', viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { suffix: '-small', viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

export default defineConfig({
  ...baseConfig,
  testMatch: 'screenshots.js',
  projects: PHONES.flatMap(({ suffix, viewport, insets }) =>
    Object.entries(VARIANTS).map(([variantName, contextOptions]) => ({
      name: variantName + suffix,
      metadata: { insets },
      use: { ...contextOptions, viewport, deviceScaleFactor: 2 },
    })),
  ),
});
