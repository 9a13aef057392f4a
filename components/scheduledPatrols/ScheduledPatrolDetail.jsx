import {
  canChangeMissedPatrolReason,
  getOnTimeStartLimit,
  needsPatrolStart,
} from '@gatebook/domain/scheduledPatrols';
import { useNavigation } from '@react-navigation/native';

import CountedPatrolCard from './CountedPatrolCard';
import StartPatrolButton from './StartPatrolButton';
import { getScheduledPatrolBadge } from './scheduledPatrolText';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { joinParts } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';
import DetailPanel from '../common/DetailPanel';
import RecordHeading from '../common/RecordHeading';
import ScreenFooter from '../common/ScreenFooter';
import ScrollContent from '../common/ScrollContent';
import SectionTitle from '../common/SectionTitle';

const STATUSES_WITH_REASON = ['due', 'missed', 'incomplete', 'completed_late'];

export default function ScheduledPatrolDetail({ scheduledPatrol, now, onRefresh }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { formatDate, formatTime, getDate } = useSiteTime();
  const { routeName, dueAt, opensAt, status, patrolSessionId, startedAt, reasons } =
    scheduledPatrol;
  const canStart = needsPatrolStart(scheduledPatrol, now);
  const canGiveReason =
    STATUSES_WITH_REASON.includes(status) && reasons.every(({ authorId }) => authorId !== user.id);

  function openReasonForm(missedPatrolReason) {
    navigation.navigate('MissedPatrolReason', { scheduledPatrol, missedPatrolReason });
  }

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <RecordHeading
          title={routeName}
          subtitle={formatDate(getDate(dueAt))}
          badge={getScheduledPatrolBadge(scheduledPatrol, now)}
        />
        <DetailPanel
          rows={{
            Due: formatTime(dueAt),
            'On-time start': `${formatTime(opensAt)}–${formatTime(getOnTimeStartLimit(scheduledPatrol))}`,
            Started: startedAt && formatTime(startedAt),
          }}
        />
        {patrolSessionId && <CountedPatrolCard patrolSessionId={patrolSessionId} now={now} />}
        {reasons.length > 0 && <SectionTitle title="Reason" />}
        {reasons.map((record) => (
          <Card key={record.id}>
            <AppText>{record.reason}</AppText>
            <AppText variant="secondary">
              {joinParts(record.authorName, record.isPending && 'waiting to send')}
            </AppText>
            {canChangeMissedPatrolReason(user, record) && !record.isPending && (
              <ActionButton
                label="Edit reason"
                variant="secondary"
                isCompact
                onPress={() => openReasonForm(record)}
              />
            )}
          </Card>
        ))}
      </ScrollContent>
      {(canGiveReason || canStart) && (
        <ScreenFooter>
          <ButtonRow>
            {canGiveReason && (
              <ActionButton
                label="Give a reason"
                variant={canStart ? 'secondary' : 'primary'}
                onPress={openReasonForm}
              />
            )}
            {canStart && <StartPatrolButton scheduledPatrol={scheduledPatrol} now={now} />}
          </ButtonRow>
        </ScreenFooter>
      )}
    </>
  );
}
