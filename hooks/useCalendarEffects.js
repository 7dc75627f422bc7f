export function useCalendarEffects() {}
