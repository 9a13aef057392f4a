import { PATROL_FLAGS } from '@gatebook/domain/patrols';
import { CLOCK_FLAGS } from '@gatebook/domain/time';
import { TIME_ENTRY_FLAGS } from '@gatebook/domain/timeEntries';
import { VISIT_FLAGS } from '@gatebook/domain/visits';
import { z } from 'zod';

import { createPageSchema, timestampPageShape } from '../http/pagination.js';
import { idSchema } from '../http/schemas.js';
import { RECORD_TYPES } from './queries.js';

const CAUSES_BY_RECORD_TYPE = {
  daily_report: CLOCK_FLAGS,
  incident: ['high', 'critical', ...CLOCK_FLAGS],
  patrol_session: ['overdue', 'completed_late', 'incomplete', ...PATROL_FLAGS],
  roll_call: CLOCK_FLAGS,
  time_entry: [...TIME_ENTRY_FLAGS, 'long_shift'],
  visit: [...VISIT_FLAGS, 'long_visit', 'on_site_not_notified', 'completed_not_notified'],
  watchlist_match: ['turned_away', 'admitted', 'admitted_unchecked', ...CLOCK_FLAGS],
};

const CAUSES = [...new Set(Object.values(CAUSES_BY_RECORD_TYPE).flat())];
const CAUSES_MESSAGE = 'List the causes that you reviewed';

const recordTypeSchema = z.enum(RECORD_TYPES, 'Choose a record type');
const causesSchema = z.array(z.enum(CAUSES, CAUSES_MESSAGE), CAUSES_MESSAGE).min(1, CAUSES_MESSAGE);

const reviewItemSchema = z
  .object({
    id: z.guid().meta({ description: "The record's ID." }),
    recordType: recordTypeSchema,
    siteId: z.guid(),
    occurredAt: z.iso.datetime(),
    title: z.string(),
    staffName: z.string().nullable(),
    causes: causesSchema,
  })
  .meta({ id: 'ReviewItem' });

export const reviewItemPageSchema = createPageSchema(reviewItemSchema);

export const listReviewItemsSchema = z.object({
  siteId: idSchema.optional(),
  ...timestampPageShape,
});

export const reviewSchema = z
  .object({ recordType: recordTypeSchema, causes: causesSchema })
  .meta({ id: 'Review' });
