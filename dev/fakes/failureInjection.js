/**
 * Wraps async methods. After `failOn(...methodNames)` the named methods reject
 * without any effect, until `clearFailures()`.
 */
export function addFailureInjection(methods) {
  const failingNames = new Set();
  const wrappedMethods = Object.entries(methods).map(([name, method]) => [
    name,
    async (...args) => {
      if (failingNames.has(name)) {
        throw new Error(`Injected failure in ${name}`);
      }
      return method(...args);
    },
  ]);

  return {
    ...Object.fromEntries(wrappedMethods),
    failOn: (...methodNames) =>
      methodNames.forEach(name => failingNames.add(name)),
    clearFailures: () => failingNames.clear(),
  };
}
