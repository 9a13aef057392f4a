import { addDays } from '@gatebook/domain/dateRanges';
import { createTextFields } from '@gatebook/domain/textFields';
import { getMaxShiftMinutes } from '@gatebook/domain/timeEntries';
import { parseTimeOfDay } from '@gatebook/domain/timeOfDay';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import ReasonField from './ReasonField';
import ShiftEndFields from './ShiftEndFields';
import { useDerivedDate } from './useDerivedDate';
import { useFormTimestamp } from './useFormTimestamp';
import { addShift } from '../../api/shifts';
import { shiftCollection } from '../../caching/shiftQueries';
import { createColleaguesQuery } from '../../caching/staffQueries';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useRecordId } from '../../hooks/useRecordId';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import { useNow, useSiteTime } from '../../hooks/useSiteTime';
import { combineDateAndTime } from '../../utils/dates';
import FormDateTimeFields from '../common/FormDateTimeFields';
import FormPickerField from '../common/FormPickerField';
import FormScreen from '../common/FormScreen';
import SegmentedControl from '../common/SegmentedControl';
import { createSkippedTimeCheck, timeOfDaySchema } from '../common/timeSchemas';
import { useSuccessHandler } from '../common/useSuccessHandler';
import { useValidatedForm } from '../common/useValidatedForm';

const SCOPE_LABELS = { shift: 'Whole shift', clockIn: 'Clock-in only' };
// The time inputs have the API's field names, so that the server's `error.field` matches them.
const START_FIELDS = { dateName: 'startDate', timeName: 'startedAt' };

const clockInFormSchema = z.object({
  userId: z.guid('Choose a person'),
  startDate: z.iso.date(),
  startedAt: timeOfDaySchema,
  reason: createTextFields(z).reason,
});
const shiftFormSchema = clockInFormSchema.extend({
  endDate: z.iso.date(),
  endedAt: timeOfDaySchema,
});

function createFormSchema(hasEnd, timezone) {
  const startCheck = createSkippedTimeCheck(timezone, 'startedAt', 'startDate');
  const endCheck = createSkippedTimeCheck(timezone, 'endedAt', 'endDate');
  return hasEnd ? shiftFormSchema.check(startCheck, endCheck) : clockInFormSchema.check(startCheck);
}

export default function AddShiftScreen() {
  const { site } = useSession();
  const { timezone, today, formatTime } = useSiteTime();
  const now = useNow();
  const { saveRecord } = useServerWrite();
  const id = useRecordId();
  const staff = useCachedRecords(useMemo(() => createColleaguesQuery(site), [site]));
  const [scope, setScope] = useState('shift');
  const hasEnd = scope === 'shift';

  function saveShift({ startDate, startedAt, endDate, endedAt, ...fields }) {
    const shift = {
      ...fields,
      id,
      siteId: site.id,
      startedAt: combineDateAndTime(startDate, startedAt, timezone),
      endedAt: hasEnd ? combineDateAndTime(endDate, endedAt, timezone) : null,
    };
    return saveRecord(shiftCollection, (client) => addShift(client, shift));
  }

  const form = useValidatedForm({
    schema: createFormSchema(hasEnd, timezone),
    defaultValues: {
      userId: '',
      startDate: today,
      startedAt: '',
      endDate: today,
      endedAt: '',
      reason: '',
    },
    onSubmit: saveShift,
    onSuccess: useSuccessHandler(hasEnd ? 'Shift added' : 'Clock-in added'),
  });
  const { control } = form.methods;
  const userId = useWatch({ control, name: 'userId' });
  const startedAt = useFormTimestamp({ ...START_FIELDS, timezone, control });
  const namesById = Object.fromEntries(staff.map((member) => [member.id, member.displayName]));

  // A whole shift is in the past, so "22:00" in the morning means yesterday.
  const startTime = parseTimeOfDay(useWatch({ control, name: 'startedAt' }))?.time;
  const startsYesterday = hasEnd && startTime > formatTime(now);
  useDerivedDate(form.methods, 'startDate', startsYesterday ? addDays(today, -1) : today);

  return (
    <FormScreen
      title="Missed shift"
      form={form}
      submitLabel={hasEnd ? 'Add shift' : 'Add clock-in'}>
      <SegmentedControl options={SCOPE_LABELS} value={scope} onChange={setScope} />
      <FormPickerField
        name="userId"
        label="Person"
        isRequired
        options={{ '': 'Not chosen', ...namesById }}
      />
      <FormDateTimeFields
        {...START_FIELDS}
        dateLabel="Clock-in date"
        timeLabel="Clock-in time"
        maxDate={today}
        nextField={hasEnd ? 'endedAt' : 'reason'}
      />
      {hasEnd && (
        <ShiftEndFields
          shift={{ siteId: site.id, startedAt, maxMinutes: getMaxShiftMinutes(site) }}
          dateName="endDate"
          dateLabel="Clock-out date"
          timeName="endedAt"
          timeLabel="Clock-out time"
          nextField="reason"
        />
      )}
      <ReasonField userId={userId} />
    </FormScreen>
  );
}
