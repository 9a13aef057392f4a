import Notice from '../common/Notice';

export default function GateNote({ text }) {
  if (!text) return null;
  return <Notice tone="indigo" icon="reader-outline" text={`Note for the gate: ${text}`} />;
}
