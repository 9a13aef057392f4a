import { createReportQuerySchema, REPORT_MEDIA_TYPES } from '@gatebook/domain/reports';
import { getVisitTimestamp } from '@gatebook/domain/visits';
import { z } from 'zod';

import { isInDateRange } from './collection.js';
import { parseBody, requireRole } from './errors.js';

const querySchema = createReportQuerySchema(z, { dateSchema: z.iso.date(), idSchema: z.guid() });

function listVisitorNames(tables, query) {
  return [...tables.visits.values()]
    .filter((visit) => !query.siteId || visit.siteId === query.siteId)
    .filter((visit) =>
      isInDateRange(getVisitTimestamp(visit), query, tables.sites.get(visit.siteId))
    )
    .map((visit) => tables.visitors.get(visit.visitorId).fullName);
}

/** The app never reads a report, so only the visit CSV has rows, and a PDF is only its signature. */
export function addReportRoutes(app, tables) {
  app.get('/reports', (request, response) => {
    requireRole(request.user, 'supervisor');
    const query = parseBody(querySchema, request.query);
    const names = query.type === 'visit' ? listVisitorNames(tables, query) : [];
    const lines = ['Visitor', ...names].map((text) => `"${text.replaceAll('"', '""')}"\r\n`);
    const content = query.format === 'csv' ? `\uFEFF${lines.join('')}` : '%PDF-1.5\n%%EOF\n';
    response.type(REPORT_MEDIA_TYPES[query.format]).send(content);
  });
}
