import AlertCard from './AlertCard';
import SectionTitle from '../common/SectionTitle';

export default function OpenAlertList({ alerts }) {
  if (alerts.length === 0) return null;
  return (
    <>
      <SectionTitle title="Open alerts" />
      {alerts.map((alert) => (
        <AlertCard key={alert.id} alert={alert} />
      ))}
    </>
  );
}
