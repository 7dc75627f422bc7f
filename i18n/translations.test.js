import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import xor from 'lodash/xor';

import { flattenResources, listKeyReferences, matchesKey } from '../test/translationKeys';
import { findLanguage, LANGUAGES } from './languages';

const PLURAL_KEY_PATTERN = /^(.*?)(?:_(zero|one|two|few|many|other))?$/;
const PLACEHOLDER_PATTERN = /\{\{[^}]+\}\}|<\/?\w+>/g;
// A plural form may spell its number out.
const COUNT_PLACEHOLDER = '{{count, number}}';

function listEntries({ code, resources }) {
  const namespaces = { ...resources, native: require(`./locales/${code}/native.json`) };
  return Object.entries(namespaces).flatMap(([namespace, texts]) =>
    flattenResources(texts).map(([fullKey, text]) => {
      const [, key, pluralForm] = fullKey.match(PLURAL_KEY_PATTERN);
      return { id: `${namespace}:${key}`, namespace, key, pluralForm, text };
    }),
  );
}

const listIds = (entries) => uniq(entries.map(({ id }) => id));
const listPlaceholders = ({ text }) => text.match(PLACEHOLDER_PATTERN) ?? [];

const englishEntries = listEntries(findLanguage('en'));
const englishEntriesById = groupBy(englishEntries, 'id');

describe('the source code', () => {
  const references = listKeyReferences();

  test('uses no key that English lacks', () => {
    const missingKeys = references
      .filter(({ isCallArgument }) => isCallArgument)
      .filter((reference) => !englishEntries.some((entry) => matchesKey(reference, entry)))
      .map(({ filePath, key }) => `${filePath}: ${key}`);

    expect(missingKeys).toEqual([]);
  });

  test('uses every English key', () => {
    const unusedEntries = englishEntries
      .filter(({ namespace }) => namespace !== 'native')
      .filter((entry) => !references.some((reference) => matchesKey(reference, entry)));

    expect(listIds(unusedEntries)).toEqual([]);
  });
});

test('Arabic has no middle dot, which looks like its digit zero', () => {
  const entries = listEntries(findLanguage('ar'));

  expect(listIds(entries.filter(({ text }) => text.includes('·')))).toEqual([]);
});

describe.each(LANGUAGES)('$code', (language) => {
  const entries = listEntries(language);

  test('has every English key', () => {
    expect(difference(listIds(englishEntries), listIds(entries))).toEqual([]);
  });

  test('has no key that English lacks', () => {
    expect(difference(listIds(entries), listIds(englishEntries))).toEqual([]);
  });

  test('has no empty text', () => {
    expect(listIds(entries.filter(({ text }) => text === ''))).toEqual([]);
  });

  test('has every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language.code).resolvedOptions();
    const pluralIds = listIds(englishEntries.filter(({ pluralForm }) => pluralForm === 'other'));
    const expectedForms = pluralIds.flatMap((id) =>
      pluralCategories.map((form) => `${id}_${form}`),
    );
    const actualForms = entries.map(({ id, pluralForm }) => `${id}_${pluralForm}`);

    expect(difference(expectedForms, actualForms)).toEqual([]);
  });

  test('has the placeholders of the English text', () => {
    const mismatchedEntries = entries.filter((entry) => {
      const expected = (englishEntriesById[entry.id] ?? []).flatMap(listPlaceholders);
      const optional = entry.pluralForm && entry.pluralForm !== 'other' ? [COUNT_PLACEHOLDER] : [];
      return difference(xor(listPlaceholders(entry), expected), optional).length > 0;
    });

    expect(listIds(mismatchedEntries)).toEqual([]);
  });

  test('formats every count as a number', () => {
    expect(listIds(entries.filter(({ text }) => text.includes('{{count}}')))).toEqual([]);
  });
});
