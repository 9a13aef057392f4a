import Notice from '../common/Notice';

export default function GateNote({ visit }) {
  if (!visit.gateNote) return null;
  return (
    <Notice tone="indigo" icon="reader-outline" text={`Note for the gate: ${visit.gateNote}`} />
  );
}
