/** Unread notification counts, keyed by workspace id. */
export function useUnreadCounts() {
  return {};
}

export function useInboxBadgeCount() {
  return 0;
}
