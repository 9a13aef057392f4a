/** The active session, or the last one of a locked device. `user` is null when there is neither. */
export function selectLastSession(state) {
  return state.user ? state : (state.lockedSessions?.[0] ?? state);
}
