import { usePatrolSchedules } from './useScheduledPatrols';
import { useSession } from '../../hooks/useSession';
import { useLatestShift } from '../timeClock/useShifts';

/** True while the user is on shift at a site that has a patrol schedule. */
export function useNeedsReminders() {
  const { site } = useSession();
  const shift = useLatestShift();
  const hasSchedules = usePatrolSchedules().items.length > 0;
  return hasSchedules && Boolean(shift?.isOpen) && shift.siteId === site.id;
}
