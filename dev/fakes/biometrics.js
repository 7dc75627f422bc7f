/** A test sets `availability`, and sets `promptResult` to a boolean or a promise of one. */
export function createFakeBiometrics() {
  const biometrics = {
    availability: 'available',
    promptResult: true,
    promptCount: 0,
    getAvailability: async () => biometrics.availability,
    async authenticate() {
      biometrics.promptCount += 1;
      return biometrics.availability === 'available' && biometrics.promptResult;
    },
  };
  return biometrics;
}
