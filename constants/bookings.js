export const SLOT_MINUTES = 30;
export const MIN_CANCEL_REASON_LENGTH = 3;
export const MAX_CANCEL_REASON_LENGTH = 500;
export const MAX_MEETING_URL_LENGTH = 800;
