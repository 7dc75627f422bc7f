// The limits repeat server/api/openapi.yaml.
export const MAX_CHAT_MESSAGE_LENGTH = 10_000;
export const MIN_CAPACITY_CAP = 1;
export const MAX_CAPACITY_CAP = 20;

export const TYPING_TIMEOUT_MS = 5000;
export const TYPING_REPORT_INTERVAL_MS = 2000;
