import { selectVisitSuggestions } from './queries.js';
import * as schemas from './schemas.js';

export const visitSuggestionRoutes = [
  {
    operationId: 'getVisitSuggestions',
    summary: "Get the most frequent hosts, purposes and destinations of a site's recent visits",
    method: 'get',
    path: '/visit-suggestions',
    role: 'guard',
    query: schemas.getVisitSuggestionsSchema,
    response: schemas.visitSuggestionsSchema,
    handleRequest: ({ db, query }) => selectVisitSuggestions(db, query.siteId),
  },
];
