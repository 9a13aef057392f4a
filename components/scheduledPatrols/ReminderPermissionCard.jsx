import ExactAlarmCard from './ExactAlarmCard';
import { usePatrolSchedules } from './useScheduledPatrols';
import { useServices } from '../../contexts/storesContext';
import { usePermission } from '../../hooks/usePermission';
import { useSession } from '../../hooks/useSession';
import IconCircle from '../common/IconCircle';
import RecordCard from '../common/RecordCard';
import { useLatestShift } from '../timeClock/useShifts';

/** True while the user is on shift at a site that has a patrol schedule. */
export function useNeedsReminders() {
  const { site } = useSession();
  const shift = useLatestShift();
  const hasSchedules = usePatrolSchedules().items.length > 0;
  return hasSchedules && Boolean(shift?.isOpen) && shift.siteId === site.id;
}

/** Requests the notification permission on mount, and names a permission that reminders still lack. */
export default function ReminderPermissionCard() {
  const { permissions } = useServices();
  const status = usePermission('notifications');
  if (status === 'granted' && permissions.isExactAlarmDeniedByDefault()) return <ExactAlarmCard />;
  if (status !== 'denied') return null;
  return (
    <RecordCard
      title="Round reminders are off"
      subtitle="Tap to allow notifications"
      leading={<IconCircle icon="notifications-off-outline" tone="amber" />}
      onPress={permissions.openSettings}
    />
  );
}
