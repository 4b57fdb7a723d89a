// Mocks of the native modules that come without one. Assign them to
// NativeModules before loading the code that uses them.

/** The StoreBilling module of an account with no subscription. */
export function createStoreBillingMock() {
  return {
    getStatus: jest.fn(async () => ({ active: false })),
    getOffer: jest.fn(),
    purchase: jest.fn(),
    syncPurchases: jest.fn(),
    openManagement: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
}

/** The RNKeychainManager module of an empty keychain. */
export function createKeychainMock() {
  return {
    getGenericPasswordForOptions: jest.fn(async () => false),
    setGenericPasswordForOptions: jest.fn(async ({ service }) => ({ service })),
    resetGenericPasswordForOptions: jest.fn(async () => true),
    getAllGenericPasswordServices: jest.fn(async () => []),
  };
}
