import ShiftDurationNotice from './ShiftDurationNotice';
import { useFormTimestamp } from './useFormTimestamp';
import { useSiteTime } from '../../hooks/useSiteTime';
import FormDateTimeFields from '../common/FormDateTimeFields';

/** The time of `entry`, and the hours that it gives the optional `shift`. */
export default function CorrectedTimeFields({ entry, shift, ...fieldProps }) {
  const { timezone, today } = useSiteTime(entry.siteId);
  const at = useFormTimestamp({ ...fieldProps, timezone });
  const correctedField = entry.kind === 'in' ? 'startedAt' : 'endedAt';
  return (
    <>
      <FormDateTimeFields maxDate={today} {...fieldProps} />
      {shift && <ShiftDurationNotice shift={{ ...shift, [correctedField]: at }} />}
    </>
  );
}
