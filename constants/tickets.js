export const INBOX_FILTERS = ['mine', 'unassigned', 'all'];

// The server alone sets "new" and "closed".
export const SELECTABLE_STATUSES = ['open', 'pending', 'solved'];

export const STATUS_TONES = {
  new: 'violet',
  open: 'blue',
  pending: 'amber',
  solved: 'green',
  closed: 'neutral',
};

export const PRIORITIES = ['low', 'normal', 'high', 'urgent'];

export const SLA_RISK_WINDOW_MS = 30 * 60 * 1000;

// The limits of server/api/openapi.yaml, in Unicode code points.
export const MAX_SUBJECT_LENGTH = 200;
export const MAX_BODY_LENGTH = 20000;
export const MAX_TAG_LENGTH = 40;
export const MAX_TAG_COUNT = 20;
