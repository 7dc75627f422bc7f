export function createFakeConnectivity() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setConnected: (isConnected) => listeners.forEach((listener) => listener(isConnected)),
  };
}
