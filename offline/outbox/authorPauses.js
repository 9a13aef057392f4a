import { isWriteLimitedAction } from '../actionSelectors';

// A timer can stop while the device sleeps, and an operator can raise the limit, so a long pause
// is interrupted by a retry.
const MAX_PAUSE_SECONDS = 60;

/** The authors who have reached the server's write limit. `onResume` is called when a pause ends. */
export function createAuthorPauses({ onResume }) {
  const timersByUserId = new Map();

  function pauseAuthor({ userId }, { retryAfterSeconds = MAX_PAUSE_SECONDS }) {
    function resumeAuthor() {
      timersByUserId.delete(userId);
      onResume();
    }
    const delayMs = Math.min(retryAfterSeconds, MAX_PAUSE_SECONDS) * 1000;
    clearTimeout(timersByUserId.get(userId));
    timersByUserId.set(userId, setTimeout(resumeAuthor, delayMs));
  }

  return {
    pauseAuthor,
    isActionPaused: (action) => timersByUserId.has(action.userId) && isWriteLimitedAction(action),
    clearPauses() {
      timersByUserId.forEach((timer) => clearTimeout(timer));
      timersByUserId.clear();
    },
  };
}
