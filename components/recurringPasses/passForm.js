import {
  createRecurringPassShape,
  hasOrderedDates,
  PASS_DATE_ORDER_MESSAGE,
} from '@gatebook/domain/recurringPasses';
import { ALL_WEEKDAYS } from '@gatebook/domain/weeklyWindows';
import { z } from 'zod';

import { addDays } from '../../utils/dates';
import { visitFormSchema } from '../visitForms/visitFormSchemas';
import { getVisitFormValues } from '../visitForms/visitFormValues';

const DEFAULT_DAY_COUNT = 7;

const passShape = { ...createRecurringPassShape(z), ...visitFormSchema.shape };

const passFormSchema = z.object({
  ...passShape,
  hostId: z.string().nullish(),
  weekdays: passShape.weekdays.transform((weekdays) =>
    weekdays.length === ALL_WEEKDAYS.length ? null : weekdays
  ),
});

const dateOrderCheck = z.refine(hasOrderedDates, {
  path: ['lastDate'],
  error: PASS_DATE_ORDER_MESSAGE,
});

export const editPassFormSchema = passFormSchema
  .omit({ visitor: true, selectedVisitor: true })
  .check(dateOrderCheck);

export function createNewPassFormSchema(today) {
  return passFormSchema.check(dateOrderCheck).refine(({ lastDate }) => lastDate >= today, {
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
    groupName: pass.groupName ?? '',
    gateNote: pass.gateNote ?? '',
  };
}

/** @param {object} [template] A pass. Its dates are used unless it has expired. */
export function getNewPassFormValues(template, today) {
  const defaultDates = { firstDate: today, lastDate: addDays(today, DEFAULT_DAY_COUNT - 1) };
  return getPassFormValues(
    template?.lastDate >= today ? template : { ...template, ...defaultDates }
  );
}

/** The fields of `pass` that the next person of a crew shares. */
export function buildGroupTemplate(pass) {
  return { ...pass, visitor: { company: pass.visitor.company }, vehicle: null };
}
