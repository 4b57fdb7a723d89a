import { buildService } from '../../dev/scenarios/builders';
import { parseBackup } from '../../src/Storage/backupParser';
import { createBackupFile } from '../../src/Storage/backupWriter';
import { DEFAULT_SETTINGS } from '../../src/Storage/defaultRecords';
import fixture from '../fixtures/backup-format-1.json';

const FIXTURE_TEXT = JSON.stringify(fixture, null, 2);
const FIXTURE_BACKUP = { cards: fixture.cards, settings: fixture.settings };

const parseChangedBackup = changes =>
  parseBackup(JSON.stringify({ ...fixture, ...changes }));

const parseChangedCard = changes =>
  parseChangedBackup({
    cards: [fixture.cards[0], { ...fixture.cards[2], ...changes }],
  });

test.each([
  ['as exported', FIXTURE_TEXT],
  ['with a BOM', `\uFEFF${FIXTURE_TEXT}`],
  ['with CRLF', FIXTURE_TEXT.replace(/\n/g, '\r\n')],
  ['minified', JSON.stringify(fixture)],
])('reads the format 1 fixture %s', (_, text) => {
  expect(parseBackup(text)).toEqual({ backup: FIXTURE_BACKUP });
});

test.each([
  ['an empty file', '', 'not_json'],
  ['a truncated file', FIXTURE_TEXT.slice(0, -10), 'not_json'],
  ['JSON null', 'null', 'not_backup'],
  ["another app's JSON", '{"version":9,"cards":[]}', 'not_backup'],
  ['Latin-1', Buffer.from(FIXTURE_TEXT, 'latin1').toString(), 'not_utf8'],
])('rejects %s', (_, text, code) => {
  expect(parseBackup(text)).toEqual({ error: { code } });
});

test('reports a newer version before reading its contents', () => {
  expect(parseChangedBackup({ version: 2, cards: {} }).error.code).toBe(
    'newer_version',
  );
});

test.each([
  ['version', { version: undefined }],
  ['version', { version: '2' }],
  ['cards', { cards: {} }],
  ['settings', { settings: undefined }],
  ['settings', { settings: [] }],
  ['settings.language', { settings: { language: 'fr' } }],
  ['settings.lastRatesJson', { settings: { lastRatesJson: '{' } }],
  [
    'settings.ratesFetchedAt',
    { settings: { ...fixture.settings, ratesFetchedAt: null } },
  ],
])('names the invalid field %s', (field, changes) => {
  expect(parseChangedBackup(changes).error).toEqual({
    code: 'invalid_field',
    field,
  });
});

test.each([
  ['id', { id: 'a.b' }],
  ['colorHex', { colorHex: 'red' }],
  ['providerKind', { providerKind: 'other' }],
  ['baseUrl', { baseUrl: 'https://user:secret@relay.example.com' }],
  ['plan', { plan: undefined }],
  [
    'plan.monthlyPrice',
    { plan: { ...fixture.cards[2].plan, monthlyPrice: '5' } },
  ],
  [
    'plan.monthlyPrice',
    { plan: { ...fixture.cards[2].plan, monthlyPrice: 9.999 } },
  ],
  ['checkConfig', { checkConfig: null }],
  [
    'checkConfig.endpointUrl',
    {
      checkConfig: {
        ...fixture.cards[2].checkConfig,
        endpointUrl: 'ftp://a.b',
      },
    },
  ],
])('names the card and its invalid field %s', (field, changes) => {
  expect(parseChangedCard(changes).error).toEqual({
    code: 'invalid_card',
    cardNumber: 2,
    name: 'Claude',
    field,
  });
});

test.each([
  null,
  5,
  {},
  { ...fixture.cards[0], name: 5 },
  { ...fixture.cards[0], name: ' ' },
])('numbers card %#, which has no valid name', card => {
  expect(parseChangedBackup({ cards: [card] }).error).toEqual({
    code: 'invalid_card_name',
    cardNumber: 1,
  });
});

test('names both cards that share an id', () => {
  expect(parseChangedCard({ id: fixture.cards[0].id }).error).toEqual({
    code: 'duplicate_id',
    firstCardNumber: 1,
    cardNumber: 2,
  });
});

test('drops unknown fields at every level', () => {
  const extraFields = {
    apiKey: 'inert',
    hasKey: true,
    allowsInsecureHttp: true,
  };
  const { backup } = parseChangedBackup({
    entitlement: { active: true },
    settings: { ...fixture.settings, ...extraFields },
    cards: fixture.cards.map(card => ({
      ...card,
      ...extraFields,
      plan: card.plan && { ...card.plan, ...extraFields },
      checkConfig: { ...card.checkConfig, ...extraFields },
    })),
  });
  expect(backup).toEqual(FIXTURE_BACKUP);
});

test('leaves out a setting that the file lacks', () => {
  const { backup } = parseChangedBackup({ settings: { hideIps: true } });
  expect(backup.settings).toStrictEqual({ hideIps: true });
});

test('drops a providerId of another providerKind', () => {
  const { backup } = parseChangedCard({ providerId: 'deepseek' });
  expect(backup.cards[1].providerId).toBeNull();
});

test('reads back an exported name that contains U+FFFD', () => {
  const { text } = createBackupFile({
    services: [buildService({ name: 'A\uFFFD' })],
    settings: DEFAULT_SETTINGS,
    now: new Date(),
  });
  expect(parseBackup(text).backup.cards[0].name).toBe('A\uFFFD');
});
