import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { listKeys } from '../support/storedData';

test.each([
  ['empty', 'Add your first service'],
  ['populated', 'CN¥86.40'],
  ['free', 'Claude'],
  ['lapsed', 'Cursor'],
  ['fixed-rates', /≈ €/],
  ['relays', 'LiteLLM'],
  ['extremes', 'Yellow'],
  ['many', 'Relay 37'],
])('the %s scenario is valid stored data', async (scenario, expectedText) => {
  const { storage } = await renderApp({ scenario });

  expect(screen.getAllByText(expectedText, { exact: false })).not.toEqual([]);
  expect(listKeys(storage, 'corrupt.')).toEqual([]);
});
