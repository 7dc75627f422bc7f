import { defineConfig } from '@playwright/test';

import { baseConfig } from './e2e/support/environment';

export default defineConfig({ ...baseConfig, testMatch: '*.spec.js' });
