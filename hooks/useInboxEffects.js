export function useInboxEffects() {}
