import { hasRole, isSiteMember } from '@gatebook/domain/roles';
import { View } from 'react-native';

import ActionControls from './ActionControls';
import QueuedPhoto from './QueuedPhoto';
import { useStores } from '../../contexts/storesContext';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { isActionVisible, isUploadAction } from '../../offline/actionSelectors';
import { getActionType } from '../../offline/actionTypes';
import { formatCount, joinParts } from '../../utils/text';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Notice from '../common/Notice';

/** @param {boolean} props.isBlocked The create of the action's record was rejected. */
export default function PendingActionCard({ action, isBlocked }) {
  const { credentials } = useStores();
  const { user } = useSession();
  const { formatTimestamp } = useSiteTime();
  const isAuthor = action.userId === user.id;
  const isSiteSupervisor = hasRole(user, 'supervisor') && isSiteMember(user, action.siteId);
  const isRejected = action.status === 'rejected';
  const needsAuthor = !isAuthor && (isRejected || !credentials.hasToken(action.userId));
  const canRead = isAuthor || isSiteSupervisor || isActionVisible(action, user);
  const { title, details } = canRead
    ? getActionType(action.type).describeAction(action)
    : { title: "A colleague's change" };

  return (
    <Card>
      <View>
        <AppText variant="title">{title}</AppText>
        {Boolean(details) && (
          <AppText variant="secondary" selectable>
            {details}
          </AppText>
        )}
        <AppText variant="secondary">
          {joinParts(
            `${formatTimestamp(action.createdAt)} by ${action.userName}`,
            formatCount(action.attempts, 'attempt')
          )}
        </AppText>
      </View>
      {canRead && isUploadAction(action) && (
        <QueuedPhoto path={action.payload.photoPath} canShare={isSiteSupervisor} />
      )}
      {canRead && action.lastError && (
        <Notice tone={isRejected ? 'red' : 'amber'} text={action.lastError.message} />
      )}
      {isBlocked && <Notice tone="grey" text="Waits for an earlier change that was not sent" />}
      {needsAuthor && (
        <Notice
          tone="grey"
          icon="person-outline"
          text={`${action.userName} must sign in to send this`}
        />
      )}
      {(isAuthor || (isSiteSupervisor && needsAuthor)) && (
        <ActionControls action={action} isAuthor={isAuthor} />
      )}
    </Card>
  );
}
