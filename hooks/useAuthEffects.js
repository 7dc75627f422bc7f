export function useAuthEffects() {}
