export function useChatEffects() {}
