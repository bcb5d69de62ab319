import { readFileSync, readdirSync } from 'fs';
import path from 'path';

import en from '../../src/i18n/locales/en';
import es from '../../src/i18n/locales/es';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const PLURAL_SUFFIX = /_(zero|one|many|other)$/;
const LITERAL_KEY = /\bt\(\s*'(\w+\.[\w.]+)'/g;

const flattenStrings = (node, prefix = '') =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenStrings(value, `${prefix}${key}.`),
  );

const getPlaceholdersByKey = locale =>
  Object.fromEntries(
    flattenStrings(locale).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{\w+}}/g))].sort(),
    ]),
  );

const listLiteralKeys = () =>
  readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => /\.jsx?$/.test(fileName))
    .map(fileName =>
      readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
    )
    .flatMap(source =>
      Array.from(source.matchAll(LITERAL_KEY), match => match[1]),
    );

test('Spanish has every English key, with the same placeholders', () => {
  expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
});

test('every literal key in the source has a string', () => {
  const keys = new Set(
    flattenStrings(en).map(([key]) => key.replace(PLURAL_SUFFIX, '')),
  );

  expect(listLiteralKeys().filter(key => !keys.has(key))).toEqual([]);
});
