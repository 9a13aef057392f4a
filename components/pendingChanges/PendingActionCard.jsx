import { hasRole, isSiteMember } from '@gatebook/domain/roles';
import { View } from 'react-native';

import ActionControls from './ActionControls';
import QueuedPhoto from './QueuedPhoto';
import WaitNotice from './WaitNotice';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { isActionVisible, isUploadAction } from '../../offline/actionSelectors';
import { getActionType } from '../../offline/actionTypes';
import { isAuthorAccessLost } from '../../offline/outbox/waitReasons';
import { formatCount, joinParts } from '../../utils/text';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Notice from '../common/Notice';

// Their messages address the author, and WaitNotice explains them to everyone.
const HIDDEN_ERROR_CODES = ['not_signed_in', 'site_not_allowed'];

/** @param {?import('../../offline/outbox/waitReasons').WaitReason} props.waitReason */
export default function PendingActionCard({ action, waitReason }) {
  const { user, sites } = useSession();
  const { formatTimestamp } = useSiteTime(action.siteId);
  const siteName = sites.length > 1 && sites.find(({ id }) => id === action.siteId)?.name;
  const isAuthor = action.userId === user.id;
  const isSiteSupervisor = hasRole(user, 'supervisor') && isSiteMember(user, action.siteId);
  const isRejected = action.status === 'rejected';
  const isAccessLost = isAuthorAccessLost(waitReason);
  const showsError = action.lastError && !HIDDEN_ERROR_CODES.includes(action.lastError.code);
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
            siteName,
            action.attempts > 0 && formatCount(action.attempts, 'attempt')
          )}
        </AppText>
      </View>
      {canRead && isUploadAction(action) && (
        <QueuedPhoto path={action.payload.photoPath} canShare={isSiteSupervisor} />
      )}
      {canRead && showsError && (
        <Notice tone={isRejected ? 'red' : 'amber'} text={action.lastError.message} />
      )}
      {waitReason && <WaitNotice action={action} waitReason={waitReason} />}
      {!waitReason && !isAuthor && (
        <Notice
          tone="grey"
          icon="person-outline"
          text={`${action.userName} must sign in to send this`}
        />
      )}
      {(isAuthor || (isSiteSupervisor && (isRejected || isAccessLost))) && (
        <ActionControls action={action} isAuthor={isAuthor} isAccessLost={isAccessLost} />
      )}
    </Card>
  );
}
