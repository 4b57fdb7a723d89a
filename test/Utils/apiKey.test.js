import { parseApiKey } from '../../src/Utils/apiKey';

test.each([
  ' inert-key\n',
  'Bearer inert-key',
  'Authorization: bearer  inert-key',
  '"inert-key"',
  '"inert-key",',
  'OPENAI_API_KEY=inert-key',
  'export ANTHROPIC_AUTH_TOKEN="inert-key"',
  '\u200Binert-key',
])('parses %j', text => {
  expect(parseApiKey(text)).toEqual({ apiKey: 'inert-key' });
});

test.each([
  [undefined, 'empty'],
  ['Bearer ', 'empty'],
  ['inert key', 'characters'],
  ['inert\nkey', 'characters'],
  ['inert-••••', 'characters'],
])('rejects %j with the code %s', (text, error) => {
  expect(parseApiKey(text)).toEqual({ error });
});

test('keeps the padding of a Base64 key', () => {
  expect(parseApiKey('SU5FUlQ=')).toEqual({ apiKey: 'SU5FUlQ=' });
});

test('accepts at most 4,096 characters', () => {
  expect(parseApiKey('k'.repeat(4096)).error).toBeUndefined();
  expect(parseApiKey('k'.repeat(4097)).error).toBe('too_long');
});
