import { NativeModules, Platform } from 'react-native';
import { createKeychainMock } from './nativeModuleMocks';

const nativeModule = createKeychainMock();
NativeModules.RNKeychainManager = nativeModule;
const { keychain } = jest.requireActual('../../src/Native/keychain');

const ENTRY = { origin: 'https://relay.test', apiKey: 'inert' };

function createError(code) {
  return Object.assign(new Error(code), { code });
}

afterEach(() => jest.restoreAllMocks());

test('stores the origin as the username of a device-only entry', async () => {
  await keychain.setApiKey('card-1', ENTRY);
  expect(nativeModule.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      service: 'key.card-1',
      accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    ENTRY.origin,
    ENTRY.apiKey,
  );
});

test('rejects when the write resolves to false', async () => {
  nativeModule.setGenericPasswordForOptions.mockResolvedValueOnce(false);
  await expect(keychain.setApiKey('card-1', ENTRY)).rejects.toThrow('card-1');
});

test('reads the origin and the API key', async () => {
  nativeModule.getGenericPasswordForOptions.mockResolvedValueOnce({
    username: ENTRY.origin,
    password: ENTRY.apiKey,
  });
  expect(await keychain.getApiKey('card-1')).toEqual(ENTRY);
});

test('returns null for a missing entry', async () => {
  expect(await keychain.getApiKey('card-1')).toBeNull();
});

test('returns null for an undecryptable entry on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const error = createError('E_INTERNAL_ERROR');
  nativeModule.getGenericPasswordForOptions.mockRejectedValueOnce(error);
  expect(await keychain.getApiKey('card-1')).toBeNull();
});

test.each(['E_AUTH_INTERACTION_NOT_ALLOWED', 'E_INTERNAL_ERROR'])(
  'rejects with %s on iOS',
  async code => {
    const error = createError(code);
    nativeModule.getGenericPasswordForOptions.mockRejectedValueOnce(error);
    await expect(keychain.getApiKey('card-1')).rejects.toBe(error);
  },
);

test("removes the card's entry", async () => {
  await keychain.removeApiKey('card-1');
  expect(nativeModule.resetGenericPasswordForOptions).toHaveBeenCalledWith({
    service: 'key.card-1',
  });
});

test('lists card ids and ignores other services', async () => {
  const services = ['key.card-1', 'other.service'];
  nativeModule.getAllGenericPasswordServices.mockResolvedValueOnce(services);
  expect(await keychain.listCardIds()).toEqual(['card-1']);
});
