export function createFakeAppearance() {
  const appliedPreferences = [];
  return {
    appliedPreferences,
    applyPreference: (preference) => appliedPreferences.push(preference),
  };
}
