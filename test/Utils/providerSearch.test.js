import { PROVIDERS } from '../../src/Constants/providers';
import { RELAY_NAMES } from '../../src/Constants/relayNames';
import { searchProviders } from '../../src/Utils/providerSearch';

const searchIds = query => searchProviders(query).map(({ id }) => id);

test.each([
  ['OpenAI', 'openai'],
  ['Anthropic', 'claude'],
  ['chatgpt plus', 'openai'],
  ['ＤｅｅｐＳｅｅｋ', 'deepseek'],
  ['deep seek', 'deepseek'],
  ['深度求索', 'deepseek'],
  ['千问', 'qwen'],
  ['豆包', 'doubao'],
  ['智谱', 'zhipu'],
  ['中转', 'relay'],
])('%s finds %s', (query, expectedId) => {
  expect(searchIds(query)).toContain(expectedId);
});

test.each(RELAY_NAMES)('%s finds the relay', name => {
  expect(searchIds(name)).toContain('relay');
});

test('an empty query lists every provider', () => {
  expect(searchProviders('')).toEqual(PROVIDERS);
});
