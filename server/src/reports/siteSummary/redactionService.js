import { addMinutes } from '@gatebook/domain/time';
import { buildNameTerm } from '@gatebook/domain/visitorSearch';

import { selectArrivals, selectVisitorsByNameTerms, selectWatchlistIdentities } from './queries.js';
import { indexIdentities, indexNameParts, listPhrases, redactText } from './redaction.js';

// Visitors who arrived this close to an incident are also recognised by a part of their name.
const MINUTES_BEFORE_INCIDENT = 24 * 60;
const MINUTES_AFTER_INCIDENT = 60;

/** Returns the functions that remove the visitors of `site` from the texts of its summary. */
export async function createSummaryRedactor(db, site) {
  const watchlistIndex = indexIdentities(await selectWatchlistIdentities(db, site));

  /** Returns the visitors of any date, and the watchlist entries, whose full name is in `text`. */
  async function findNamedPeople(text) {
    const phrases = listPhrases(text);
    const nameTerms = new Set(phrases.map(({ term }) => buildNameTerm(term)));
    const listedPeople = phrases
      .filter(({ term }) => watchlistIndex.has(term))
      .map(({ start, end }) => ({ fullName: text.slice(start, end) }));
    return [...listedPeople, ...(await selectVisitorsByNameTerms(db, site, [...nameTerms]))];
  }

  async function redactComment(text) {
    const people = await findNamedPeople(text);
    return redactText(text, [watchlistIndex, indexIdentities(people), indexNameParts(people)]);
  }

  async function redactIncident(incident) {
    const { locationText, description, closingNote, occurredAt } = incident;
    const people = [
      ...(await findNamedPeople([locationText, description, closingNote].join('\n'))),
      ...(await selectArrivals(db, {
        id: site.id,
        startAt: addMinutes(occurredAt, -MINUTES_BEFORE_INCIDENT),
        endAt: addMinutes(occurredAt, MINUTES_AFTER_INCIDENT),
      })),
    ];
    const identityIndexes = [watchlistIndex, indexIdentities(people)];
    const allIndexes = [...identityIndexes, indexNameParts(people)];
    return {
      ...incident,
      // Locations, such as "Car Park" and "West Gate", often contain a surname.
      locationText: locationText && redactText(locationText, identityIndexes),
      description: redactText(description, allIndexes),
      closingNote: closingNote && redactText(closingNote, allIndexes),
    };
  }

  return { redactComment, redactIncident };
}
