import { selectSite } from './sessionStore';

/** Clears the previous user's or site's feedback, and warns of an automatic change of site. */
export function showSessionChange(feedback, state, previousState) {
  if (state.user?.id !== previousState.user?.id) {
    feedback.clearFeedback();
    return;
  }
  if (state.siteId === previousState.siteId) return;
  feedback.answerConfirmation(false);

  const site = selectSite(state);
  const previousSite = selectSite(previousState);
  if (site && previousSite && !state.sites.some(({ id }) => id === previousSite.id)) {
    feedback.showWarning(`${previousSite.name} is no longer your site. This is now ${site.name}.`);
  }
}
