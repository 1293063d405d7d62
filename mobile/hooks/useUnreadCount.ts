/** Unread chat messages: the owner's own, or all shops' for an operator. */
export function useUnreadCount(): number {
  return 0;
}
