export function useThreadEffects() {}
