import { idParamsSchema } from '../http/schemas.js';
import { visitorProfileSchema } from '../visitors/schemas.js';
import { getVisitor } from '../visitors/service.js';
import { listLateTexts } from './lateTexts.js';
import { buildQuerySubject, listMentions } from './mentions.js';
import { previewErasure } from './previewService.js';
import * as schemas from './schemas.js';
import { eraseMentions, eraseVisitor } from './service.js';

export const erasureRoutes = [
  {
    operationId: 'previewVisitorErasure',
    summary: "List the other records that a visitor's erasure or export can include",
    method: 'get',
    path: '/visitors/:id/erasure-preview',
    role: 'admin',
    params: idParamsSchema,
    query: schemas.previewErasureSchema,
    response: schemas.erasurePreviewSchema,
    handleRequest: ({ db, user, params, query }) => previewErasure(db, user, params.id, query),
  },
  {
    operationId: 'eraseVisitor',
    summary:
      "Erase a visitor's name, contacts, company and plates from their own and the selected records",
    method: 'post',
    path: '/visitors/:id/erase',
    role: 'admin',
    params: idParamsSchema,
    body: schemas.eraseVisitorSchema,
    response: visitorProfileSchema,
    writeRecord: eraseVisitor,
    readRecord: getVisitor,
  },
  {
    operationId: 'listMentions',
    summary: "List the records at the user's sites whose text has a name, phone number or email",
    method: 'get',
    path: '/mentions',
    role: 'admin',
    query: schemas.listMentionsSchema,
    response: schemas.mentionListSchema,
    async handleRequest({ db, user, query }) {
      return { items: await listMentions(db, user, buildQuerySubject(query.q)) };
    },
  },
  {
    operationId: 'eraseMentions',
    summary: 'Erase a name, phone number or email from the selected records',
    method: 'post',
    path: '/mentions/erase',
    role: 'admin',
    body: schemas.eraseMentionsSchema,
    // The request's hash would confirm a guess of `q`.
    ignoresIdempotencyKey: true,
    writeRecord: eraseMentions,
  },
  {
    operationId: 'listLateTexts',
    summary: 'List the records with a text that was queued before an erasure and sent after it',
    method: 'get',
    path: '/late-texts',
    role: 'supervisor',
    query: schemas.listLateTextsSchema,
    response: schemas.lateTextPageSchema,
    handleRequest: ({ db, query }) => listLateTexts(db, query),
  },
];
