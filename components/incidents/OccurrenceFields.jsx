import { useFormContext, useWatch } from 'react-hook-form';

import { useStores } from '../../contexts/storesContext';
import { useSiteTime } from '../../hooks/useSiteTime';
import FormDateTimeFields from '../common/FormDateTimeFields';
import SelectField from '../common/SelectField';

/**
 * The form's `occurrence`, which is null while it is the time of the report.
 *
 * @param {string} [props.reportedAt] Absent for a new incident.
 */
export default function OccurrenceFields({ reportedAt }) {
  const { clock } = useStores();
  const { today, getDate, formatTime, formatTimestamp } = useSiteTime();
  const { setValue } = useFormContext();
  const occurrence = useWatch({ name: 'occurrence' });

  function showFields() {
    const timestamp = reportedAt ?? clock.getTimestamp();
    const values = { date: getDate(timestamp), time: formatTime(timestamp) };
    setValue('occurrence', values, { shouldDirty: true });
  }

  if (!occurrence) {
    return (
      <SelectField
        label="When it happened"
        value={reportedAt ? formatTimestamp(reportedAt) : 'Just now'}
        icon="time-outline"
        onPress={showFields}
      />
    );
  }
  return (
    <FormDateTimeFields
      dateName="occurrence.date"
      dateLabel="Happened on"
      timeName="occurrence.time"
      maxDate={reportedAt ? getDate(reportedAt) : today}
    />
  );
}
