import { requireSiteMember } from './errors.js';
import { addVisitorRoutes } from './visitors.js';

function listValuesByFrequency(visits, fieldName) {
  const values = visits.map((visit) => visit[fieldName]);
  const countValue = (value) => values.filter((other) => other === value).length;
  return [...new Set(values)].sort((first, second) => countValue(second) - countValue(first));
}

export function addVisitSuggestionRoutes(app, tables) {
  addVisitorRoutes(app, tables);

  app.get('/visit-suggestions', ({ query, user }, response) => {
    requireSiteMember(user, query.siteId);
    const visits = [...tables.visits.values()].filter((visit) => visit.siteId === query.siteId);
    response.json({
      hostNames: listValuesByFrequency(visits, 'hostName'),
      purposes: listValuesByFrequency(visits, 'purpose'),
      destinations: listValuesByFrequency(visits, 'destination'),
    });
  });
}
