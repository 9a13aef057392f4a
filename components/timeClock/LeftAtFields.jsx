import { useFormContext } from 'react-hook-form';

import ShiftEndFields from './ShiftEndFields';
import { useStores } from '../../contexts/storesContext';
import { useSiteTime } from '../../hooks/useSiteTime';
import AppText from '../common/AppText';
import SectionTitle from '../common/SectionTitle';

/** Asks when the user left, for the clock-out of a `shift` that is over its maximum. */
export default function LeftAtFields({ shift }) {
  const { clock } = useStores();
  const { getDate, formatTime, formatTimestamp } = useSiteTime(shift.siteId);
  const { setValue } = useFormContext();

  function setCurrentTime() {
    const now = clock.getTimestamp();
    setValue('leftDate', getDate(now), { shouldTouch: true });
    setValue('leftAt', formatTime(now), { shouldValidate: true });
  }

  return (
    <>
      <SectionTitle
        title="When did you leave?"
        action={{ label: 'Leaving now', onPress: setCurrentTime }}
      />
      <AppText variant="secondary">
        {`Your shift began ${formatTimestamp(shift.startedAt)} and is still open. A supervisor will check its hours.`}
      </AppText>
      <ShiftEndFields
        shift={shift}
        dateName="leftDate"
        timeName="leftAt"
        timeLabel="Time you left"
      />
    </>
  );
}
