export function createFakeHaptics() {
  const playedEffects = [];
  const createPlayer = (effectName) => async () => {
    playedEffects.push(effectName);
  };
  return {
    playedEffects,
    playLightImpact: createPlayer('lightImpact'),
    playSuccess: createPlayer('success'),
    playError: createPlayer('error'),
  };
}
