import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { enterText, pressButton } from '../support/userActions';

async function searchProviders(query) {
  await renderApp();
  await pressButton('Add a service');
  await enterText('Search providers', query);
}

test('a search leaves out providers that do not match', async () => {
  await searchProviders('anthropic');

  expect(screen.getByRole('button', { name: 'Claude' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'ChatGPT' })).toBeNull();
  expect(screen.queryByText('Balance and usage')).toBeNull();
});

test('a provider prefills the name and the check endpoint', async () => {
  await searchProviders('');
  await pressButton('Claude');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Claude');
  expect(screen.getByLabelText('Endpoint URL')).toHaveDisplayValue(
    'https://api.anthropic.com/v1/models',
  );
});

test("a supported relay's name offers the relay card under that name", async () => {
  await searchProviders('lite llm');
  await pressButton('OpenAI-compatible relay, Quota and usage from LiteLLM');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('LiteLLM');
  expect(screen.getByLabelText('Base URL')).toBeOnTheScreen();
});

test('a query without a match becomes the name of a custom service', async () => {
  await searchProviders(' Acme Assistant ');
  await pressButton('Custom service, Add “Acme Assistant”');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Acme Assistant');
});
