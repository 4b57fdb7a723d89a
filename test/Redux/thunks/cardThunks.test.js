import {
  selectCard,
  selectCardCount,
  selectOrderedCards,
  selectPlan,
  selectSettings,
} from '../../../src/Redux/selectors';
import {
  deleteCard,
  importCards,
  reorderCardGroup,
  saveCard,
  setCardVisibility,
} from '../../../src/Redux/thunks/cardThunks';
import { updateSettings } from '../../../src/Redux/thunks/settingsThunks';
import {
  createDraft,
  createImport,
  launchStore,
} from '../../support/launchStore';
import { flushPromises } from '../../support/promises';

const services = [
  { id: 'card-a', apiKey: 'old-key', plan: {}, snapshot: {}, results: [{}] },
  { id: 'card-b' },
];

const listCardIds = app => app.select(selectOrderedCards).map(({ id }) => id);

const CHANGES = [
  ['create', saveCard(createDraft({ apiKey: 'new-key', plan: {} }))],
  ['replace key', saveCard(createDraft({ id: 'card-a', apiKey: 'new-key' }))],
  ['remove key', saveCard(createDraft({ id: 'card-a', apiKey: null }))],
  ['delete', deleteCard('card-a')],
  ['hide', setCardVisibility('card-a', false)],
  ['reorder', reorderCardGroup(['card-b', 'card-a'])],
  ['import', importCards(createImport([{}], { hideIps: true }))],
  ['settings', updateSettings({ hideIps: true })],
];

test.each(CHANGES)('%s is kept after a relaunch', async (_, change) => {
  const app = await launchStore({ services });
  const recordsBefore = app.getState().records;

  await app.dispatch(change);

  const { records } = (await app.relaunch()).getState();
  expect(records).toEqual(app.getState().records);
  expect(records).not.toEqual(recordsBefore);
});

test.each(CHANGES)(
  '%s changes nothing when its write fails',
  async (_, change) => {
    const app = await launchStore({ services });
    const captureData = () => [
      app.getState(),
      new Map(app.storage.entries),
      new Map(app.keychain.entries),
    ];
    const dataBefore = captureData();
    app.storage.failOn('setMany');

    expect(await app.dispatch(change)).toEqual({ error: 'storage' });
    await flushPromises();
    expect(captureData()).toEqual(dataBefore);
  },
);

test('a retried Save creates one card', async () => {
  const app = await launchStore();
  const draft = createDraft();
  app.storage.failOn('setMany');
  await app.dispatch(saveCard(draft));
  app.storage.clearFailures();

  const { cardId } = await app.dispatch(saveCard(draft));

  expect(listCardIds(await app.relaunch())).toEqual([cardId]);
});

test('an edit keeps the position of the card', async () => {
  const app = await launchStore({ services });

  await app.dispatch(saveCard(createDraft({ id: 'card-a', name: 'Renamed' })));

  expect(listCardIds(app)).toEqual(['card-a', 'card-b']);
});

test('saving without a plan removes the plan', async () => {
  const app = await launchStore({ services });

  await app.dispatch(saveCard(createDraft({ id: 'card-a' })));

  expect(app.select(selectPlan, 'card-a')).toBeUndefined();
});

test.each([
  ['card_missing', { id: 'deleted' }],
  ['invalid_data', { plan: { renewalDay: 32 } }],
  ['invalid_data', { providerId: 'custom', apiKey: 'new-key' }],
])('saveCard gives %s for %j', async (error, options) => {
  const app = await launchStore();

  expect(await app.dispatch(saveCard(createDraft(options)))).toEqual({ error });
});

test('deleting a card removes its id from state, storage and keychain', async () => {
  const app = await launchStore({ services });

  await app.dispatch(deleteCard('card-a'));

  expect(
    JSON.stringify([
      app.getState(),
      ...app.storage.entries,
      ...app.keychain.entries,
    ]),
  ).not.toContain('card-a');
});

describe('card limit', () => {
  test('concurrent saves and imports create only the third card', async () => {
    const app = await launchStore({ services });

    const outcomes = await Promise.all([
      app.dispatch(saveCard(createDraft({ isVisible: false }))),
      app.dispatch(saveCard(createDraft())),
      app.dispatch(importCards(createImport([{}]))),
    ]);

    expect(outcomes).toEqual([
      { cardId: expect.any(String) },
      { error: 'card_limit' },
      { error: 'card_limit' },
    ]);
  });

  test.each([
    ['none', 2],
    ['active', 4],
  ])(
    'with billing %s, importing 2 cards leaves %i',
    async (billingState, count) => {
      const app = await launchStore({ services, billingState });

      await app.dispatch(importCards(createImport([{}, {}])));

      expect(app.select(selectCardCount)).toBe(count);
    },
  );

  test('a lapsed user over the limit can edit', async () => {
    const app = await launchStore({
      services: [...services, {}, {}, {}],
      billingState: 'lapsed',
    });

    expect(await app.dispatch(saveCard(createDraft({ id: 'card-b' })))).toEqual(
      { cardId: 'card-b' },
    );
  });
});

describe('importCards', () => {
  test('adds cards after the existing ones, in one write', async () => {
    const app = await launchStore({ services, billingState: 'active' });
    const setMany = jest.spyOn(app.storage, 'setMany');

    await app.dispatch(importCards(createImport([{ id: 'c' }, { id: 'd' }])));
    await flushPromises();

    expect(listCardIds(app)).toEqual(['card-a', 'card-b', 'c', 'd']);
    expect(setMany).toHaveBeenCalledTimes(1);
  });

  test('never changes an existing card', async () => {
    const app = await launchStore({ services });

    await app.dispatch(
      importCards(createImport([{ id: 'card-a', name: 'X' }])),
    );

    expect(app.select(selectCard, 'card-a').name).toBe('DeepSeek');
  });

  test('merges partial settings', async () => {
    const app = await launchStore({ settings: { language: 'zh' } });

    await app.dispatch(importCards(createImport([], { hideIps: true })));

    expect(app.select(selectSettings)).toMatchObject({
      language: 'zh',
      hideIps: true,
    });
  });
});
