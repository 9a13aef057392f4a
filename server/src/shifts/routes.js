import { buildPage } from '../http/pagination.js';
import { idParamsSchema } from '../http/schemas.js';
import { timeCorrectionSchema } from '../timeEntries/schemas.js';
import { resolveListFilter } from '../timeEntries/service.js';
import { selectShifts, selectShiftTotals } from './queries.js';
import * as schemas from './schemas.js';
import { addShift, closeShift, confirmShift, getEntryShift } from './service.js';

export const shiftRoutes = [
  {
    operationId: 'listShifts',
    summary: 'List the shifts that started at a site, newest first; a guard gets only their own',
    method: 'get',
    path: '/shifts',
    role: 'guard',
    query: schemas.listShiftsSchema,
    response: schemas.shiftPageSchema,
    async handleRequest({ db, user, query }) {
      const rows = await selectShifts(db, await resolveListFilter(db, user, query));
      return buildPage(rows, query.limit, ({ startedAt, id }) => ({ timestamp: startedAt, id }));
    },
  },
  {
    operationId: 'addShift',
    summary: 'Add a missed shift or clock-in, with a reason',
    method: 'post',
    path: '/shifts',
    role: 'supervisor',
    body: schemas.addShiftSchema,
    response: schemas.shiftSchema,
    status: 201,
    writeRecord: addShift,
    readRecord: getEntryShift,
  },
  {
    operationId: 'listShiftTotals',
    summary: "List each person's hours at a site",
    method: 'get',
    path: '/shifts/totals',
    role: 'supervisor',
    query: schemas.listShiftTotalsSchema,
    response: schemas.shiftTotalPageSchema,
    async handleRequest({ db, user, query }) {
      const rows = await selectShiftTotals(db, await resolveListFilter(db, user, query));
      return buildPage(rows, query.limit, (total) => ({ name: total.userName, id: total.userId }));
    },
  },
  {
    operationId: 'getEntryShift',
    summary: 'Get the shift that a time entry starts or ends; a guard gets only their own',
    method: 'get',
    path: '/time-entries/:id/shift',
    role: 'guard',
    params: idParamsSchema,
    response: schemas.shiftSchema,
    handleRequest: ({ db, user, params }) => getEntryShift(db, user, params.id),
  },
  {
    operationId: 'closeShift',
    summary: 'Add the forgotten clock-out of a shift, with a reason',
    method: 'post',
    path: '/shifts/:id/close',
    role: 'supervisor',
    params: idParamsSchema,
    body: timeCorrectionSchema,
    response: schemas.shiftSchema,
    writeRecord: closeShift,
    readRecord: getEntryShift,
  },
  {
    operationId: 'confirmShift',
    summary: "Count the hours of someone else's shift that is over its maximum",
    method: 'post',
    path: '/shifts/:id/confirm',
    role: 'supervisor',
    params: idParamsSchema,
    body: schemas.confirmShiftSchema,
    response: schemas.shiftSchema,
    writeRecord: confirmShift,
    readRecord: getEntryShift,
  },
];
