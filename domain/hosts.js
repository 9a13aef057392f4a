/** What a guard reports after trying to reach a visit's host. */
export const CONTACT_OUTCOME_LABELS = { told: 'Told', no_answer: 'No answer' };

export const CONTACT_OUTCOMES = Object.keys(CONTACT_OUTCOME_LABELS);
