import {
  createIncidentShape,
  hasEarlierOccurrence,
  isOccurrenceAfterReport,
  LATE_OCCURRENCE_MESSAGE,
  PHOTO_LIMIT_MESSAGE,
} from '@gatebook/domain/incidents';
import { MAX_INCIDENT_PHOTO_COUNT } from '@gatebook/domain/limits';
import { z } from 'zod';

import { combineDateAndTime, formatTime, getLocalDate } from '../../utils/dates';
import { createSkippedTimeCheck, timeOfDaySchema } from '../common/timeSchemas';

function createOccurrenceSchema(timezone, getReportTime) {
  return z
    .object({ date: z.iso.date(), time: timeOfDaySchema })
    .check(createSkippedTimeCheck(timezone, 'time'))
    .transform(({ date, time }) => combineDateAndTime(date, time, timezone))
    .refine((occurredAt) => !isOccurrenceAfterReport(occurredAt, getReportTime()), {
      path: ['time'],
      error: LATE_OCCURRENCE_MESSAGE,
    });
}

/** In the output, an optional `occurredAt` replaces `occurrence`. */
export function createIncidentFormSchema(timezone, getReportTime) {
  return z
    .object({
      ...createIncidentShape(z),
      occurrence: createOccurrenceSchema(timezone, getReportTime).nullish(),
      photoPaths: z.array(z.string()).max(MAX_INCIDENT_PHOTO_COUNT, PHOTO_LIMIT_MESSAGE),
    })
    .transform(({ occurrence: occurredAt, ...values }) =>
      occurredAt ? { ...values, occurredAt } : values
    );
}

export function getIncidentFormValues(incident, timezone) {
  const { occurredAt } = incident;
  return {
    category: incident.category ?? 'security',
    severity: incident.severity ?? 'medium',
    locationText: incident.locationText ?? '',
    description: incident.description ?? '',
    occurrence: hasEarlierOccurrence(incident)
      ? { date: getLocalDate(occurredAt, timezone), time: formatTime(occurredAt, timezone) }
      : null,
    photoPaths: incident.photoPaths ?? [],
  };
}
