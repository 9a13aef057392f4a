import { useIsOnline } from '../../hooks/useIsOnline';
import Notice from '../common/Notice';

function describeWaitReason({ userName, attempts }, { cause, earlierAction }, isOnline) {
  switch (cause) {
    case 'author_removed':
      return `${userName} was removed from this site. A supervisor can send this for them.`;
    case 'author_signed_out':
      return `${userName} must sign in to send this. If they cannot, a supervisor can send it for them.`;
    case 'earlier_rejected':
      return 'Waits for an earlier change that was not sent';
    case 'earlier_paused':
      return `Waits for an earlier change by ${earlierAction.userName}`;
    default:
      if (!isOnline) return 'Waits for a connection';
      return attempts > 0 ? 'Will be tried again shortly' : 'Waits for its turn';
  }
}

/** @param {import('../../offline/outbox/waitReasons').WaitReason} props.waitReason */
export default function WaitNotice({ action, waitReason }) {
  const isOnline = useIsOnline();
  return (
    <Notice
      tone="grey"
      icon="hourglass-outline"
      text={describeWaitReason(action, waitReason, isOnline)}
    />
  );
}
