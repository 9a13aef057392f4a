import { compactPlate } from '@gatebook/domain/vehicles';
import {
  createWatchlistEntryShape,
  hasWatchlistIdentity,
  IDENTITY_REQUIRED_MESSAGE,
} from '@gatebook/domain/watchlistFields';
import { z } from 'zod';

import { combineDateAndTime } from '../../utils/dates';

const LAST_TIME_OF_DAY = '23:59:59.999';

/** `lastDate` is the last site-local date on which the entry matches, or '' for no expiry. */
export function getEntryFormValues(entry, siteTime) {
  return {
    fullName: entry?.fullName ?? '',
    phone: entry?.phone ?? '',
    email: entry?.email ?? '',
    plate: entry?.plate ?? '',
    reason: entry?.reason ?? '',
    lastDate: entry?.expiresAt ? siteTime.getDate(entry.expiresAt) : '',
  };
}

/** An expired entry may keep its `initialLastDate`, but no other past date is accepted. */
export function createEntryFormSchema(initialLastDate, { today, timezone }) {
  const lastDate = z
    .string()
    .refine(
      (date) => !date || date === initialLastDate || date >= today,
      'Choose today or a later day'
    );

  const entryShape = createWatchlistEntryShape(z);

  return z
    .object({ ...entryShape, plate: z.preprocess(compactPlate, entryShape.plate), lastDate })
    .refine(hasWatchlistIdentity, {
      path: ['fullName'],
      error: IDENTITY_REQUIRED_MESSAGE,
      // Runs the refinement even when other fields are invalid, so that all errors are reported.
      when: () => true,
    })
    .transform(({ lastDate: date, ...fields }) => ({
      ...fields,
      expiresAt: date ? combineDateAndTime(date, LAST_TIME_OF_DAY, timezone) : null,
    }));
}
