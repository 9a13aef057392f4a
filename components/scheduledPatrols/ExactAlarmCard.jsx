import { useServices } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useDismissal } from '../../hooks/useDismissal';
import IconCircle from '../common/IconCircle';
import RecordCard from '../common/RecordCard';

/** The permission's state cannot be read, so this renders until it has opened the setting once. */
export default function ExactAlarmCard() {
  const { permissions } = useServices();
  const [isDismissed, saveDismissal] = useDismissal('exactAlarmHintHidden');
  const [openSettings] = useCommand(async () => {
    await permissions.openExactAlarmSettings();
    saveDismissal();
  });

  if (isDismissed) return null;
  return (
    <RecordCard
      title="Round reminders can come late"
      subtitle="Tap, then allow Alarms & reminders for Gatebook"
      leading={<IconCircle icon="alarm-outline" tone="amber" />}
      onPress={openSettings}
    />
  );
}
