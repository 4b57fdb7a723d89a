import { selectSettings } from '../../../src/Redux/selectors';
import { updateSettings } from '../../../src/Redux/thunks/settingsThunks';
import { launchStore } from '../../support/launchStore';

const lastRatesJson = '{"base":"USD","rates":{"CNY":0.14}}';

test.each([
  [{ homeCurrency: 'EUR' }, null],
  [{ homeCurrency: null }, null],
  [{ homeCurrency: 'USD' }, lastRatesJson],
  [{ hideIps: true }, lastRatesJson],
])('after %j the typed rates are %s', async (changes, expectedJson) => {
  const app = await launchStore({
    settings: { homeCurrency: 'USD', lastRatesJson },
  });

  await app.dispatch(updateSettings(changes));

  expect(app.select(selectSettings).lastRatesJson).toBe(expectedJson);
});

test('concurrent changes are both kept', async () => {
  const app = await launchStore();

  await Promise.all([
    app.dispatch(updateSettings({ hideIps: true })),
    app.dispatch(updateSettings({ reminderLeadDays: 0 })),
  ]);

  expect(app.select(selectSettings)).toMatchObject({
    hideIps: true,
    reminderLeadDays: 0,
  });
});

test('an invalid value is refused', async () => {
  const app = await launchStore();

  expect(await app.dispatch(updateSettings({ language: 'xx' }))).toEqual({
    error: 'invalid_data',
  });
});
