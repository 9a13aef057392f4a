import { FEE_DIFFERENCES } from '@gatebook/domain/feeCollections';
import { INCIDENT_FLAGS } from '@gatebook/domain/incidents';
import { MAX_PAGE_SIZE } from '@gatebook/domain/limits';
import { PATROL_FLAGS } from '@gatebook/domain/patrols';
import { canMarkInBulk, REVIEW_PRIORITIES } from '@gatebook/domain/review';
import { CLOCK_FLAGS } from '@gatebook/domain/time';
import { TIME_ENTRY_FLAGS } from '@gatebook/domain/timeEntries';
import { VISIT_FLAGS } from '@gatebook/domain/visits';
import { z } from 'zod';

import { createPageSchema, createPageShape, cursorTimestampSchema } from '../http/pagination.js';
import { idSchema } from '../http/schemas.js';
import { RECORD_TYPES } from './queries.js';

const CAUSES_BY_RECORD_TYPE = {
  access_link: ['link_down'],
  daily_report: CLOCK_FLAGS,
  deleted_time_entry: ['own_change'],
  fee_collection: [...FEE_DIFFERENCES, ...CLOCK_FLAGS],
  incident: ['high', 'critical', ...INCIDENT_FLAGS, ...CLOCK_FLAGS],
  patrol_session: ['overdue', 'completed_late', 'incomplete', ...PATROL_FLAGS],
  roll_call: CLOCK_FLAGS,
  site_erasure: ['sent_after_erasure'],
  time_entry: [...TIME_ENTRY_FLAGS, 'long_shift'],
  visit: [...VISIT_FLAGS, 'long_visit', 'on_site_not_notified', 'completed_not_notified'],
  watchlist_match: [
    'turned_away',
    'admitted',
    'admitted_unchecked',
    'matched_after_edit',
    'listed_on_site',
    ...CLOCK_FLAGS,
  ],
};

const CAUSES = [...new Set(Object.values(CAUSES_BY_RECORD_TYPE).flat())];
const CAUSES_MESSAGE = 'List the causes that you reviewed';
const IDS_MESSAGE = `List 1 to ${MAX_PAGE_SIZE} records`;

const recordTypeSchema = z.enum(RECORD_TYPES, 'Choose a record type');
const causesSchema = z.array(z.enum(CAUSES, CAUSES_MESSAGE), CAUSES_MESSAGE).min(1, CAUSES_MESSAGE);
const causeSchema = z.enum(CAUSES, 'Choose a reason');
const prioritySchema = z.enum(REVIEW_PRIORITIES);

const reviewItemSchema = z
  .object({
    id: z.guid().meta({ description: "The record's ID." }),
    recordType: recordTypeSchema,
    siteId: z.guid(),
    occurredAt: z.iso.datetime(),
    title: z.string(),
    staffName: z.string().nullable(),
    causes: causesSchema,
    priority: prioritySchema.meta({ description: 'That of the most serious cause.' }),
  })
  .meta({ id: 'ReviewItem' });

export const reviewItemPageSchema = createPageSchema(reviewItemSchema);

export const listReviewItemsSchema = z.object({
  siteId: idSchema.optional(),
  recordType: recordTypeSchema.optional(),
  cause: causeSchema.optional(),
  order: z
    .enum(['newest', 'priority'], 'Choose newest or priority')
    .optional()
    .meta({ description: 'The default is `newest`. Items of one priority are newest first.' }),
  ...createPageShape({
    priority: prioritySchema.optional(),
    timestamp: cursorTimestampSchema,
    id: idSchema,
  }),
});

export const listReviewCountsSchema = z.object({ siteId: idSchema.optional() });

const reviewCountSchema = z
  .object({ recordType: recordTypeSchema, causes: causesSchema, itemCount: z.int() })
  .meta({ id: 'ReviewCount', description: 'The items of one type with exactly these causes.' });

export const reviewCountListSchema = z
  .object({ items: z.array(reviewCountSchema) })
  .meta({ id: 'ReviewCountList' });

export const reviewSchema = z
  .object({ recordType: recordTypeSchema, causes: causesSchema })
  .meta({ id: 'Review' });

export const causeReviewSchema = z
  .object({
    cause: causeSchema.refine(canMarkInBulk, 'Confirm or correct each of these separately'),
    ids: z.array(idSchema, IDS_MESSAGE).min(1, IDS_MESSAGE).max(MAX_PAGE_SIZE, IDS_MESSAGE),
  })
  .meta({ id: 'CauseReview' });
