export const uncaughtErrors = {
  /**
   * Calls the async `listener(error, {isFatal})` for each uncaught JavaScript error. React Native's
   * handler, which ends the app after a fatal error, runs once `listener` settles. Returns the
   * function that stops it.
   */
  subscribe(listener) {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler(async (error, isFatal) => {
      await Promise.allSettled([listener(error, { isFatal })]);
      defaultHandler(error, isFatal);
    });
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  },
};
