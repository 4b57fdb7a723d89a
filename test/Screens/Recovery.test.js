import { screen } from '@testing-library/react-native';
import LinearGradient from '../../dev/fakes/LinearGradient';
import { buildService } from '../../dev/scenarios/builders';
import { renderApp } from '../support/renderApp';
import { getCard, pressButton } from '../support/userActions';

const services = () => [buildService({ plan: {} })];

describe('a failed read at launch', () => {
  const options = { services, failingStorageMethods: ['getMany'] };

  test('says that nothing was changed', async () => {
    await renderApp(options);

    expect(screen.getByText(/Nothing has been changed/)).toBeOnTheScreen();
  });

  test('opens the cards after Retry', async () => {
    const { storage } = await renderApp(options);

    storage.clearFailures();
    await pressButton('Retry');

    expect(getCard('DeepSeek')).toBeOnTheScreen();
  });
});

test('asks for an update when the data is from a newer version', async () => {
  await renderApp({ services, rawEntries: { schemaVersion: '2' } });

  expect(screen.getByText('Update Meterdeck')).toBeOnTheScreen();
});

test('shows the readable cards and a notice when a collection is corrupt', async () => {
  await renderApp({ services, rawEntries: { plans: '[{"cardId":' } });

  expect(getCard('DeepSeek')).toBeOnTheScreen();
  expect(screen.getByText(/Some saved data was damaged/)).toBeOnTheScreen();
});

test('recovers from a render error with the cards intact', async () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  let isBroken = true;
  function UnstableGradient(props) {
    if (isBroken) {
      throw new Error('Injected render error');
    }
    return <LinearGradient {...props} />;
  }
  await renderApp({ services, LinearGradient: UnstableGradient });
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  isBroken = false;
  await pressButton('Retry');

  expect(getCard('DeepSeek')).toBeOnTheScreen();
});
