import { idParamsSchema } from '../http/schemas.js';
import * as schemas from './schemas.js';
import { listReviewCounts, listReviewItems, markCauseReviewed, markReviewed } from './service.js';

export const reviewRoutes = [
  {
    operationId: 'listReviewItems',
    summary: "List the records of the supervisor's sites that need attention",
    method: 'get',
    path: '/review-items',
    role: 'supervisor',
    query: schemas.listReviewItemsSchema,
    response: schemas.reviewItemPageSchema,
    handleRequest: ({ db, user, query }) => listReviewItems(db, user, query),
  },
  {
    operationId: 'listReviewCounts',
    summary: 'Count the review items by record type and causes, most serious first',
    method: 'get',
    path: '/review-counts',
    role: 'supervisor',
    query: schemas.listReviewCountsSchema,
    response: schemas.reviewCountListSchema,
    handleRequest: ({ db, user, query }) => listReviewCounts(db, user, query),
  },
  {
    operationId: 'markCauseReviewed',
    summary:
      'Mark one cause of many records as reviewed, skipping those that are not listed for it',
    method: 'post',
    path: '/review-items/review',
    role: 'supervisor',
    body: schemas.causeReviewSchema,
    writeRecord: markCauseReviewed,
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
