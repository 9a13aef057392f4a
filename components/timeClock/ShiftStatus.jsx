import { isShiftOverMaximum, TIME_ENTRY_KIND_LABELS } from '@gatebook/domain/timeEntries';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useLatestShift, useRecentShifts } from './useShifts';
import { useSession } from '../../hooks/useSession';
import { useNow, useSiteTime } from '../../hooks/useSiteTime';
import { joinParts } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import TouchTarget from '../common/TouchTarget';

/** The signed-in user's shift state and the clock button, as two cells of a row. */
export default function ShiftStatus() {
  const navigation = useNavigation();
  const { site, sites } = useSession();
  const { formatTimestamp } = useSiteTime();
  const now = useNow();
  const { isLoading, error } = useRecentShifts();
  const shift = useLatestShift();
  const kind = shift?.isOpen ? 'out' : 'in';

  function getTitle() {
    if (!shift && (isLoading || error)) return 'Your shift';
    if (!shift?.isOpen) return 'Off shift';
    if (isShiftOverMaximum(shift, now)) return 'Still clocked in';
    if (shift.siteId === site.id) return 'On shift';
    return `On shift at ${sites.find(({ id }) => id === shift.siteId)?.name ?? 'another site'}`;
  }

  const title = getTitle();
  const changedAt = shift?.isOpen ? shift.startedAt : shift?.endedAt;
  const details = joinParts(
    changedAt && `since ${formatTimestamp(changedAt)}`,
    shift?.isPending && 'waiting to send'
  );

  return (
    <>
      <TouchTarget
        label={`${title} ${details}`.trim()}
        accessibilityHint="Opens your shifts and hours"
        onPress={() => navigation.navigate('Shifts')}
        style={styles.state}>
        <AppText variant="title">{title}</AppText>
        {Boolean(details) && <AppText variant="secondary">{details}</AppText>}
      </TouchTarget>
      <ActionButton
        label={TIME_ENTRY_KIND_LABELS[kind]}
        variant={kind === 'in' ? 'primary' : 'secondary'}
        isCompact
        onPress={() => navigation.navigate('Clock', { kind })}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The large `flexGrow` takes the free space, so the button grows only after it wraps.
  state: { flexGrow: 100, flexBasis: 90 },
  button: { flexGrow: 1 },
});
