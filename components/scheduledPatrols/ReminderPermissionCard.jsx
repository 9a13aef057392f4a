import ExactAlarmCard from './ExactAlarmCard';
import { useServices } from '../../contexts/storesContext';
import { usePermission } from '../../hooks/usePermission';
import IconCircle from '../common/IconCircle';
import RecordCard from '../common/RecordCard';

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
