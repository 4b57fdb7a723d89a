import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, View } from 'react-native';
import {
  openNewCardEditor,
  openSavedCardEditor,
} from '../support/editorActions';
import { advanceTime } from '../support/renderApp';
import { readStored } from '../support/storedData';
import {
  chooseOption,
  enterText,
  pressButton,
  pressControl,
} from '../support/userActions';

describe('plan', () => {
  test('a preset copies its price and currency, and the price stays editable', async () => {
    const { storage } = await openNewCardEditor('Kimi');
    await chooseOption('Preset', /^Pro,/);
    expect(screen.getByLabelText('Monthly price')).toHaveDisplayValue('199.00');

    await enterText('Monthly price', '180');
    await chooseOption('Renewal day', '31');
    await pressButton('Save');

    expect(readStored(storage, 'plans')).toMatchObject([
      {
        presetId: 'kimi-pro',
        monthlyPrice: 180,
        currency: 'CNY',
        renewalDay: 31,
      },
    ]);
  });

  test('the chosen currency is saved', async () => {
    const { storage } = await openSavedCardEditor({ plan: {} });
    await chooseOption('Currency', /^EUR/);
    await pressButton('Save');

    expect(readStored(storage, 'plans')[0].currency).toBe('EUR');
  });

  test('a price in another currency is neither previewed nor saved', async () => {
    const { storage } = await openSavedCardEditor({
      plan: { monthlyPrice: 10 },
    });
    await enterText('Monthly price', '¥99');
    await pressButton('Save');

    expect(screen.getByText('Not in the selected currency')).toBeOnTheScreen();
    expect(screen.queryByText(/\$99/)).toBeNull();
    expect(readStored(storage, 'plans')[0].monthlyPrice).toBe(10);
  });

  test('selecting the currency of the price clears its error', async () => {
    await openNewCardEditor('Claude');
    await enterText('Monthly price', '¥99');
    await chooseOption('Currency', /^CNY/);

    expect(screen.queryByText('Not in the selected currency')).toBeNull();
  });

  test('a price without a renewal day is not saved', async () => {
    const { storage } = await openNewCardEditor('Claude');
    await enterText('Monthly price', '20');
    await pressButton('Save');

    expect(screen.getByText('Choose the day it renews')).toBeOnTheScreen();
    expect(readStored(storage, 'cards')).toEqual([]);
  });

  test('clearing the price says "No plan" and removes the plan', async () => {
    const { storage } = await openSavedCardEditor({ plan: {} });
    expect(screen.queryByText('No plan')).toBeNull();
    await enterText('Monthly price', '');
    expect(screen.getByText('No plan')).toBeOnTheScreen();
    await pressButton('Save');

    expect(readStored(storage, 'plans')).toEqual([]);
  });
});

describe('connection check', () => {
  test('the method and the timeout are saved', async () => {
    const { storage } = await openNewCardEditor('Claude');
    await pressControl('radio', 'GET');
    await enterText('Timeout (seconds)', '2');
    await pressButton('Save');

    expect(readStored(storage, 'checkConfigs')).toMatchObject([
      { method: 'GET', timeoutMs: 2000 },
    ]);
  });

  test('an error appears on leaving a field and clears while typing', async () => {
    await openNewCardEditor('Claude');
    await enterText('Timeout (seconds)', '90');
    expect(screen.getByText('Enter 1 to 60')).toBeOnTheScreen();

    fireEvent.changeText(screen.getByLabelText('Timeout (seconds)'), '9');
    await advanceTime();

    expect(screen.queryByText('Enter 1 to 60')).toBeNull();
  });

  test('the endpoint follows the base URL until it is edited', async () => {
    await openNewCardEditor('OpenAI-compatible relay');
    const endpointInput = screen.getByLabelText('Endpoint URL');
    await enterText('Base URL', 'one.example.com/v1/');
    expect(endpointInput).toHaveDisplayValue(
      'https://one.example.com/v1/models',
    );

    await enterText('Endpoint URL', '');
    await enterText('Base URL', '');
    await enterText('Base URL', 'two.example.com');

    expect(endpointInput).toHaveDisplayValue('');
  });

  test.each([
    [
      'https://relay.example.com/v1/models',
      'https://two.example.com/v1/models',
    ],
    ['https://status.example.com/', 'https://status.example.com/'],
  ])('the saved endpoint %s becomes %s', async (endpointUrl, expectedUrl) => {
    await openSavedCardEditor({
      providerId: 'relay',
      checkConfig: { endpointUrl },
    });
    await enterText('Base URL', 'two.example.com');

    expect(screen.getByLabelText('Endpoint URL')).toHaveDisplayValue(
      expectedUrl,
    );
  });
});

test('with hideIps, the masked text never replaces the real value', async () => {
  const baseUrl = 'http://192.168.1.20:3000';
  const { storage } = await openSavedCardEditor(
    { providerId: 'relay', baseUrl },
    { hideIps: true },
  );
  const input = screen.getByLabelText('Base URL');
  expect(input).toHaveDisplayValue('http://•••.•••.•••.•••:3000');

  fireEvent.changeText(input, `${input.props.value}/v1`);
  await enterText('Name', 'Home');
  await pressButton('Save');

  expect(readStored(storage, 'cards')[0].name).toBe('Home');
  expect(readStored(storage, 'credentials')[0].baseUrl).toBe(baseUrl);
});

test('the focused field scrolls into view when the keyboard opens', async () => {
  const fieldOffset = 900;
  await openNewCardEditor('Claude');
  fireEvent(screen.getByLabelText('Endpoint URL'), 'focus');
  View.prototype.measureLayout.mockImplementationOnce((_parent, onLayout) =>
    onLayout(0, fieldOffset),
  );

  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { screenY: 500, height: 344 },
    }),
  );

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: fieldOffset,
  });
});
