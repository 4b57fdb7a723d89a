import { screen } from '@testing-library/react-native';
import { buildService } from '../../dev/scenarios/builders';
import { version } from '../../package.json';
import { darkTheme } from '../../src/theme';
import { renderApp } from '../support/renderApp';
import {
  chooseOption,
  getCard,
  getHeading,
  openSettings,
  pressButton,
  pressControl,
} from '../support/userActions';

const HIDE_IPS_LABEL = /^Hide IP addresses/;
const SHOW_CARD_LABEL = 'Show Archive on dashboard';

async function renderSettings(options) {
  const app = await renderApp(options);
  await openSettings();
  return app;
}

describe('Hide IP addresses', () => {
  test('masks addresses, also after a restart', async () => {
    const { restartApp } = await renderSettings({
      services: [buildService({ name: '192.168.1.20' })],
    });

    await pressControl('switch', HIDE_IPS_LABEL);
    await restartApp();

    expect(screen.getByText('•••.•••.•••.•••')).toBeOnTheScreen();
  });

  test('stays off and reports a failed save', async () => {
    const { storage } = await renderSettings();
    storage.failOn('setMany');

    await pressControl('switch', HIDE_IPS_LABEL);

    expect(screen.getByText(/storage couldn't be written/)).toBeOnTheScreen();
    expect(
      screen.getByRole('switch', { name: HIDE_IPS_LABEL }),
    ).not.toBeChecked();
  });
});

test('Appearance applies at once and after a restart', async () => {
  const darkText = { color: darkTheme.colors.text };
  const { restartApp } = await renderSettings();

  await chooseOption('Appearance', 'Dark');
  expect(screen.getByText('Language')).toHaveStyle(darkText);
  await restartApp();

  expect(screen.getByText('Add your first service')).toHaveStyle(darkText);
});

describe('Language', () => {
  test('applies at once and after a restart', async () => {
    const { restartApp } = await renderSettings();

    await chooseOption('Language', '简体中文');
    expect(getHeading('设置')).toBeOnTheScreen();
    await restartApp();

    expect(screen.getByText('添加你的第一个服务')).toBeOnTheScreen();
  });

  test('follows the system locale again when set to System', async () => {
    await renderSettings({
      settings: { language: 'en' },
      getSystemLocale: () => 'zh-Hans-CN',
    });

    await chooseOption('Language', 'System');

    expect(getHeading('设置')).toBeOnTheScreen();
  });
});

describe('Hidden services', () => {
  const renderHiddenCard = () =>
    renderSettings({
      services: [buildService({ name: 'Archive', isVisible: false })],
    });
  const getSwitch = () => screen.getByRole('switch', { name: SHOW_CARD_LABEL });

  test('lists no visible card', async () => {
    await renderSettings({ services: [buildService()] });

    expect(screen.getByText('No hidden services')).toBeOnTheScreen();
  });

  test('shows a card on the Dashboard, also after a restart', async () => {
    const { restartApp } = await renderHiddenCard();

    await pressControl('switch', SHOW_CARD_LABEL);
    await restartApp();

    expect(getCard('Archive')).toBeOnTheScreen();
  });

  test('keeps a row that was switched on, so that it can be switched off', async () => {
    await renderHiddenCard();

    await pressControl('switch', SHOW_CARD_LABEL);
    expect(getSwitch()).toBeChecked();
    await pressControl('switch', SHOW_CARD_LABEL);

    expect(getSwitch()).not.toBeChecked();
  });

  test('keeps the card hidden and reports a failed save', async () => {
    const { storage } = await renderHiddenCard();
    storage.failOn('setMany');

    await pressControl('switch', SHOW_CARD_LABEL);

    expect(screen.getByText(/storage couldn't be written/)).toBeOnTheScreen();
    expect(getSwitch()).not.toBeChecked();
  });

  test('opens the card from its row, and drops the row after a deletion', async () => {
    await renderHiddenCard();

    await pressButton('Open Archive');
    await pressButton('Edit');
    await pressButton('Delete card');
    await pressButton('Delete');

    expect(screen.getByText('No hidden services')).toBeOnTheScreen();
  });
});

describe('About', () => {
  test('shows the version of package.json', async () => {
    await renderSettings();

    expect(screen.getByText(version)).toBeOnTheScreen();
  });

  test('shows the disclaimer', async () => {
    await renderSettings();

    expect(
      screen.getByText(/independent of the AI providers/),
    ).toBeOnTheScreen();
  });
});
