import { readdirSync, readFileSync } from 'node:fs';
import en from '../../src/i18n/locales/en.json';
import esAR from '../../src/i18n/locales/es-AR.json';
import es from '../../src/i18n/locales/es.json';

/** Returns the sorted placeholders of each text, by its dotted key. */
function getPlaceholdersByKey(translations, prefix = '') {
  const entries = Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, (value.match(/\{\{\w+\}\}/g) ?? []).sort()]]
      : Object.entries(getPlaceholdersByKey(value, `${prefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}

test('English has the keys and placeholders of Spanish', () => {
  expect(getPlaceholdersByKey(en)).toEqual(getPlaceholdersByKey(es));
});

test('voseo overrides only Spanish keys, with their placeholders', () => {
  expect(getPlaceholdersByKey(es)).toMatchObject(getPlaceholdersByKey(esAR));
});

test('every key appears in the source, literally or as a template', () => {
  const source = readdirSync('src', { recursive: true })
    .filter(path => /\.tsx?$/.test(path))
    .map(path => readFileSync(`src/${path}`, 'utf8'))
    .join();
  const templatePatterns = [...source.matchAll(/\bt\(\s*`([^`]+)`/g)].map(
    ([, template]) =>
      new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '\\w+')}$`),
  );
  const unusedKeys = Object.keys(getPlaceholdersByKey(es))
    .map(key => key.replace(/_(zero|one|other)$/, ''))
    .filter(
      key =>
        !source.includes(`'${key}'`) &&
        !templatePatterns.some(pattern => pattern.test(key)),
    );
  expect(unusedKeys).toEqual([]);
});
