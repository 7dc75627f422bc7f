export function useChatsBadgeCount() {
  return 0;
}
