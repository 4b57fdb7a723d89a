/** Resolves after every promise that waits for no timer or socket. */
export function flushPromises() {
  return new Promise(jest.requireActual('node:timers').setImmediate);
}

/** Wraps `implementation`; its calls wait until `release()`. */
export function createBlockedMock(implementation) {
  let release;
  const released = new Promise(resolve => {
    release = resolve;
  });
  const mock = jest.fn(async (...args) => {
    await released;
    return implementation(...args);
  });
  return Object.assign(mock, { release });
}
