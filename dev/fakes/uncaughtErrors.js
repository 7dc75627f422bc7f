export function createFakeUncaughtErrors() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitError: (error, { isFatal }) =>
      Promise.all([...listeners].map((listener) => listener(error, { isFatal }))),
  };
}
