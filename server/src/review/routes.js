import { idParamsSchema } from '../http/schemas.js';
import * as schemas from './schemas.js';
import { listReviewItems, markReviewed } from './service.js';

export const reviewRoutes = [
  {
    operationId: 'listReviewItems',
    summary: "List the records of the supervisor's sites that need attention, newest first",
    method: 'get',
    path: '/review-items',
    role: 'supervisor',
    query: schemas.listReviewItemsSchema,
    response: schemas.reviewItemPageSchema,
    handleRequest: ({ db, user, query }) => listReviewItems(db, user, query),
  },
  {
    operationId: 'markReviewed',
    summary: "Mark a record's causes as reviewed",
    method: 'post',
    path: '/review-items/:id/review',
    role: 'supervisor',
    params: idParamsSchema,
    body: schemas.reviewSchema,
    writeRecord: markReviewed,
  },
];
