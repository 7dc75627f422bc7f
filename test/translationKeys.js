import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import escapeRegExp from 'lodash/escapeRegExp';

import { APP_DIRECTORIES } from '../scripts/appDirectories';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
// A quoted "namespace:key.path". A template's expressions may follow its literal start.
const KEY_LITERAL_PATTERN = /(\bt\(\s*)?(['"`])(?:(\w+):)?(\w(?:[\w.-]|\$\{[^}]+\})*)\2/g;
const NAMESPACE_PATTERN = /(?:useTranslation\(|getFixedT\(\w+, |\bns[:=] ?)['"](\w+)['"]/g;

/** Converts nested resources to `[key.path, text]` pairs. */
export function flattenResources(resources, prefix = '') {
  return Object.entries(resources).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenResources(value, `${prefix}${name}.`),
  );
}

function listSourceFiles() {
  return APP_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
      .filter((name) => name.endsWith('.js') && !name.endsWith('.test.js'))
      .map((name) => path.join(directory, name)),
  );
}

/**
 * Returns each string in the app's source that could be a translation key. `namespaces` is empty
 * if neither the string nor its file names one. `isCallArgument` marks `t(STRING)`.
 */
export function listKeyReferences() {
  return listSourceFiles().flatMap((filePath) => {
    const source = readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
    const fileNamespaces = [...source.matchAll(NAMESPACE_PATTERN)].map(([, name]) => name);
    return [...source.matchAll(KEY_LITERAL_PATTERN)].map(([, call, , namespace, key]) => ({
      filePath,
      key,
      keyPattern: new RegExp(
        `^${key
          .split(/\$\{[^}]+\}/)
          .map(escapeRegExp)
          .join('[^.]+')}$`,
      ),
      namespaces: namespace ? [namespace] : fileNamespaces,
      isCallArgument: Boolean(call),
    }));
  });
}

export function matchesKey({ namespaces, keyPattern }, { namespace, key }) {
  return (namespaces.length === 0 || namespaces.includes(namespace)) && keyPattern.test(key);
}
