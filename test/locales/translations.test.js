import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import en from '../../src/locales/en';
import { resolveLanguage } from '../../src/locales/i18n';
import zh from '../../src/locales/zh';

const SOURCE_DIRECTORY = join(__dirname, '../../src');

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${name}`, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function getPlaceholders(messages) {
  return Object.fromEntries(
    flattenMessages(messages)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]),
  );
}

function listLiteralKeys() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(path => path.endsWith('.js'))
    .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .flatMap(source => [...source.matchAll(/\bt\(\s*'([\w.]+)'/g)])
    .map(match => match[1]);
}

const listKeys = messages => flattenMessages(messages).map(([key]) => key);

test('English and Chinese have the same keys', () => {
  expect(listKeys(zh).sort()).toEqual(listKeys(en).sort());
});

test('each message has the same placeholders in both languages', () => {
  expect(getPlaceholders(zh)).toEqual(getPlaceholders(en));
});

test('every literal key in the source has a message', () => {
  const definedKeys = listKeys(en);
  const isDefined = key =>
    definedKeys.some(definedKey =>
      new RegExp(`^${key}($|[._])`).test(definedKey),
    );

  const literalKeys = listLiteralKeys();
  expect(literalKeys).not.toHaveLength(0);
  expect(literalKeys.filter(key => !isDefined(key))).toEqual([]);
});

test.each([
  ['system', 'zh-Hans-CN', 'zh'],
  ['system', 'de-DE', 'en'],
  ['en', 'zh-CN', 'en'],
])('setting %s with locale %s resolves to %s', (setting, locale, expected) => {
  expect(resolveLanguage(setting, locale)).toBe(expected);
});
