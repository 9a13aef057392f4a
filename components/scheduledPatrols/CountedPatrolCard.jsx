import SectionTitle from '../common/SectionTitle';
import PatrolSessionCard from '../patrol/PatrolSessionCard';
import { usePatrolSession } from '../patrol/usePatrolSession';

/** Renders nothing for a guard when the patrol is a colleague's, which they may not read. */
export default function CountedPatrolCard({ patrolSessionId, now }) {
  const [session] = usePatrolSession(patrolSessionId).items;
  if (!session) return null;
  return (
    <>
      <SectionTitle title="Patrol" />
      <PatrolSessionCard session={session} now={now} />
    </>
  );
}
