import { buildPage } from '../http/pagination.js';
import { idParamsSchema, reasonSchema } from '../http/schemas.js';
import { selectLatestTimeEntries, selectTimeEntries } from './queries.js';
import * as schemas from './schemas.js';
import {
  correctTimeEntry,
  createTimeEntry,
  deleteTimeEntry,
  getTimeEntry,
  resolveListFilter,
} from './service.js';

export const timeEntryRoutes = [
  {
    operationId: 'listTimeEntries',
    summary: "List a site's time entries, newest first; a guard gets only their own",
    method: 'get',
    path: '/time-entries',
    role: 'guard',
    query: schemas.listTimeEntriesSchema,
    response: schemas.timeEntryPageSchema,
    async handleRequest({ db, user, query }) {
      const rows = await selectTimeEntries(db, await resolveListFilter(db, user, query));
      return buildPage(rows, query.limit, ({ at, id }) => ({ timestamp: at, id }));
    },
  },
  {
    operationId: 'createTimeEntry',
    summary: 'Clock the signed-in user in or out',
    method: 'post',
    path: '/time-entries',
    role: 'guard',
    isFieldWork: true,
    headers: schemas.createTimeEntryHeadersSchema,
    body: schemas.createTimeEntrySchema,
    response: schemas.timeEntrySchema,
    status: 201,
    prepareInput: ({ body, headers }) => ({ ...body, sentAt: headers['sent-at'] }),
    writeRecord: createTimeEntry,
    readRecord: getTimeEntry,
  },
  {
    operationId: 'listLatestTimeEntries',
    summary: "List the signed-in user's last two entries at any site, which give their shift state",
    method: 'get',
    path: '/time-entries/latest',
    role: 'guard',
    response: schemas.timeEntrySummaryPageSchema,
    async handleRequest({ db, user }) {
      return { items: await selectLatestTimeEntries(db, user.id), nextCursor: null };
    },
  },
  {
    operationId: 'getTimeEntry',
    summary: 'Get a time entry; a guard gets only their own',
    method: 'get',
    path: '/time-entries/:id',
    role: 'guard',
    params: idParamsSchema,
    response: schemas.timeEntrySchema,
    handleRequest: ({ db, user, params }) => getTimeEntry(db, user, params.id),
  },
  {
    operationId: 'correctTimeEntry',
    summary: "Correct an entry's time, with a reason",
    method: 'patch',
    path: '/time-entries/:id',
    role: 'supervisor',
    params: idParamsSchema,
    body: schemas.correctTimeEntrySchema,
    response: schemas.timeEntrySchema,
    writeRecord: correctTimeEntry,
    readRecord: getTimeEntry,
  },
  {
    operationId: 'deleteTimeEntry',
    summary: 'Delete a time entry and its selfie, with a reason',
    method: 'delete',
    path: '/time-entries/:id',
    role: 'supervisor',
    params: idParamsSchema,
    query: reasonSchema,
    writeRecord: deleteTimeEntry,
  },
];
