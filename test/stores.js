const { create } = jest.requireActual('zustand');

const stores = [];

export function createResettableStore(initializer) {
  const store = create(initializer);
  stores.push(store);
  return store;
}

export function resetStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
