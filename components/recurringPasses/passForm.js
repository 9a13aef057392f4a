import { addDays } from '@gatebook/domain/dateRanges';
import {
  createRecurringPassShape,
  hasOrderedDates,
  PASS_DATE_ORDER_MESSAGE,
} from '@gatebook/domain/recurringPasses';
import { parseTimeOfDay } from '@gatebook/domain/timeOfDay';
import { ALL_WEEKDAYS } from '@gatebook/domain/weeklyWindows';
import { z } from 'zod';

import { parseNameList } from './nameList';
import { visitFormSchema } from '../visitForms/visitFormSchemas';
import { getVisitFormValues } from '../visitForms/visitFormValues';

const DEFAULT_DAY_COUNT = 7;

const passShape = { ...createRecurringPassShape(z), ...visitFormSchema.shape };

const arrivalTime = z
  .string()
  .trim()
  .refine((text) => !parseTimeOfDay(text)?.isAmbiguous, 'Add am or pm')
  .transform((text) => parseTimeOfDay(text)?.time ?? (text || null))
  .pipe(passShape.arrivalTime);

const passFormSchema = z.object({
  ...passShape,
  arrivalTime,
  weekdays: passShape.weekdays.transform((weekdays) =>
    weekdays.length === ALL_WEEKDAYS.length ? null : weekdays
  ),
});

const dateOrderCheck = z.refine(hasOrderedDates, {
  path: ['lastDate'],
  error: PASS_DATE_ORDER_MESSAGE,
});

export const editPassFormSchema = passFormSchema.check(dateOrderCheck);

export const editGroupFormSchema = passFormSchema
  .omit({ visitor: true, selectedVisitor: true })
  .check(dateOrderCheck);

export function createNewPassFormSchema(today) {
  return passFormSchema
    .extend({ otherNames: z.string().transform(parseNameList) })
    .check(dateOrderCheck)
    .refine(({ lastDate }) => lastDate >= today, {
      path: ['lastDate'],
      error: 'This day has passed',
    });
}

export function getPassFormValues(pass) {
  return {
    ...getVisitFormValues(pass),
    firstDate: pass.firstDate,
    lastDate: pass.lastDate,
    weekdays: pass.weekdays ?? ALL_WEEKDAYS,
    arrivalTime: pass.arrivalTime ?? '',
    groupName: pass.groupName ?? '',
    gateNote: pass.gateNote ?? '',
  };
}

/** @param {object} [template] A pass. Its dates are used unless it has expired. */
export function getNewPassFormValues(template, today) {
  const defaultDates = { firstDate: today, lastDate: addDays(today, DEFAULT_DAY_COUNT - 1) };
  const pass = template?.lastDate >= today ? template : { ...template, ...defaultDates };
  return { ...getPassFormValues(pass), otherNames: '' };
}

/** The fields of `pass` that the other people of its group share. */
export function buildGroupTemplate(pass) {
  return { ...pass, visitor: { company: pass.visitor.company }, vehicle: null };
}
