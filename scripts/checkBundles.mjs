// Exports the iOS and Android bundles, and fails if one is too large or holds development code.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './expo.mjs';

const OUTPUT_DIRECTORY = 'dist/phone';
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|scripts|server|test)\//;

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform, bundlePath) {
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundlePath));
  const { sources } = readJson(`${bundlePath}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));

  if (!sources.includes('/App.js')) {
    throw new Error(`${platform} source map lacks /App.js, so its paths cannot be checked`);
  }
  if (developmentSources.length > 0) {
    throw new Error(`${platform} bundle holds development code: ${developmentSources.join(', ')}`);
  }
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`${platform} bundle must be at most ${MAX_BUNDLE_BYTES} bytes, got ${size}`);
  }
  console.log(`${platform}: ${size} of at most ${MAX_BUNDLE_BYTES} bytes, no development code`);
}

runExpo([
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);

const { fileMetadata } = readJson('metadata.json');
PLATFORMS.forEach((platform) => checkBundle(platform, fileMetadata[platform].bundle));
