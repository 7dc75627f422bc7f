import { uncaughtErrors } from './uncaughtErrors';

const ERROR = new TypeError('undefined is not a function');
const defaultHandler = jest.fn();

const raiseFatalError = () => ErrorUtils.getGlobalHandler()(ERROR, true);

beforeEach(() => {
  defaultHandler.mockClear();
  ErrorUtils.setGlobalHandler(defaultHandler);
});

test('passes the error and its severity to the listener', async () => {
  const listener = jest.fn();
  uncaughtErrors.subscribe(listener);

  await raiseFatalError();

  expect(listener).toHaveBeenCalledWith(ERROR, { isFatal: true });
});

test("calls React Native's handler only after the listener has finished", async () => {
  let finishListener;
  uncaughtErrors.subscribe(() => new Promise((resolve) => (finishListener = resolve)));
  const handling = raiseFatalError();
  expect(defaultHandler).not.toHaveBeenCalled();

  finishListener();
  await handling;

  expect(defaultHandler).toHaveBeenCalledWith(ERROR, true);
});

test("calls React Native's handler although the listener rejects", async () => {
  uncaughtErrors.subscribe(() => Promise.reject(new Error('storage is full')));

  await raiseFatalError();

  expect(defaultHandler).toHaveBeenCalledWith(ERROR, true);
});

test("restores React Native's handler on unsubscribe", () => {
  const unsubscribe = uncaughtErrors.subscribe(jest.fn());

  unsubscribe();

  expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
});
