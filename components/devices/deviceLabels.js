import { formatCount } from '../../utils/text';

export function formatDeviceUsers({ users }) {
  return users.map((user) => user.displayName).join(', ');
}

export function getDeviceStateBadge(device, currentDeviceId) {
  if (device.id === currentDeviceId) return { label: 'This device', tone: 'indigo' };
  return device.signedOutAt ? { label: 'Signed out', tone: 'grey' } : null;
}

export function getQueueBadges({ unsentCount, rejectedCount }) {
  return [
    unsentCount > 0 && { label: `${unsentCount} waiting to send`, tone: 'amber' },
    rejectedCount > 0 && { label: `${rejectedCount} not sent`, tone: 'red' },
  ].filter(Boolean);
}

export function describeDeviceSignOut({ name, unsentCount, rejectedCount }) {
  const message = `Everyone on ${name} is signed out as soon as it has a connection, and needs their password to sign in again.`;
  const actionCount = unsentCount + rejectedCount;
  const keptChanges =
    actionCount > 0
      ? `its ${formatCount(actionCount, 'unsent change')}`
      : 'any changes made since its last contact';
  return `${message} The device keeps ${keptChanges}.`;
}
