import { createEmitter } from './emitter';

export function createFakeNetworkStatus({ isOnline = true } = {}) {
  const changes = createEmitter();

  return {
    subscribe(listener) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      changes.emit(value);
    },
  };
}
