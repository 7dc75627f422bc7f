// Serves the exported preview on the port in the first argument. Exports it first if it is stale.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { APP_DIRECTORIES } from './appDirectories.js';
import { runExpo } from './expo.mjs';

const OUTPUT_DIRECTORY = 'dist/preview';
const HASH_PATH = path.join(OUTPUT_DIRECTORY, 'source.sha256');

function listFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .map((name) => path.join(directory, name))
    .filter(
      (filePath) => statSync(filePath).isFile() && !/\.test\.js$|\.d\.ts$|\.expo/.test(filePath),
    );
}

function hashSources() {
  const hash = createHash('sha256');
  const directoryFiles = [...APP_DIRECTORIES, 'assets', 'dev'].flatMap(listFiles).sort();
  for (const filePath of ['App.js', 'app.json', 'package-lock.json', ...directoryFiles]) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

const sourceHash = hashSources();
if (!existsSync(HASH_PATH) || readFileSync(HASH_PATH, 'utf8') !== sourceHash) {
  runExpo([
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    `../${OUTPUT_DIRECTORY}`,
    'dev',
  ]);
  writeFileSync(HASH_PATH, sourceHash);
}

createServer(sirv(OUTPUT_DIRECTORY)).listen(Number(process.argv[2]), '127.0.0.1');
