import { screen } from '@testing-library/react-native';
import { dependencies } from '../../package.json';
import licenses from '../../src/assets/licenses.json';
import en from '../../src/locales/en/legal';
import { renderApp } from '../support/renderApp';
import { getHeading, openSettings, pressButton } from '../support/userActions';

async function openLegalPage(title) {
  await renderApp();
  await openSettings();
  await pressButton(title);
}

test.each(['privacy', 'terms'])(
  'the %s page shows every section',
  async page => {
    await openLegalPage(en[page].title);

    Object.values(en[page].sections).forEach(({ title }) =>
      expect(getHeading(title)).toBeOnTheScreen(),
    );
    expect(screen.queryByText(/{{|legal\./)).toBeNull();
  },
);

test('a licence opens with its copyright notice and terms', async () => {
  await openLegalPage('Open-source licences');

  await pressButton('@babel/runtime, MIT');

  expect(
    screen.getByText(/^Copyright .* Sebastian McKenzie/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});

test('`npm run generate:licenses` has covered every dependency and asset', () => {
  const expectedNames = [
    ...Object.keys(dependencies),
    'Lobe Icons',
    'Material Icons',
    'Poppins',
  ];

  expect(licenses.components.map(({ name }) => name)).toEqual(
    expect.arrayContaining(expectedNames),
  );
});
