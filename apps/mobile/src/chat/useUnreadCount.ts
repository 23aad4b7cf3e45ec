/** The number on the Conversations tab. */
export function useUnreadCount(): number {
  return 0;
}
