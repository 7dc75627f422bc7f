export const CODE_LENGTH = 6;

export const RESET_RESEND_DELAY_SECONDS = 60;

export const APP_LOCK_DELAY_MS = 60_000;
