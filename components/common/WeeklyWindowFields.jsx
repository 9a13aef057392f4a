import { createWeekdaysSchema, formatWeekdays } from '@gatebook/domain/weeklyWindows';
import { z } from 'zod';

import FieldRow from './FieldRow';
import { timeOfDaySchema } from './FormDateTimeFields';
import FormTextField from './FormTextField';
import FormWeekdaysField from './FormWeekdaysField';
import { TIME_INPUT } from './inputPresets';

export const weeklyWindowFormShape = {
  weekdays: createWeekdaysSchema(z),
  startTime: timeOfDaySchema,
  endTime: timeOfDaySchema,
};

export const WEEKLY_WINDOW_FIELD_VIEWS = {
  weekdays: { label: 'Days', format: formatWeekdays },
  startTime: { label: 'From' },
  endTime: { label: 'Until' },
};

const TIME_FIELD = { isRequired: true, placeholder: 'hh:mm', ...TIME_INPUT };

/** The fields of `weeklyWindowFormShape`. */
export default function WeeklyWindowFields({ nextField }) {
  return (
    <>
      <FormWeekdaysField label="Starts on" />
      <FieldRow>
        <FormTextField name="startTime" label="From" nextField="endTime" {...TIME_FIELD} />
        <FormTextField name="endTime" label="Until" nextField={nextField} {...TIME_FIELD} />
      </FieldRow>
    </>
  );
}
