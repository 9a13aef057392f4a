import { hasRole } from '@gatebook/domain/roles';

import { getScheduledPatrolBadge } from './scheduledPatrolText';
import { useScheduledPatrolList } from './useScheduledPatrols';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { joinParts } from '../../utils/text';
import AppText from '../common/AppText';
import DateRangeField from '../common/DateRangeField';
import Notice from '../common/Notice';
import RecordCard from '../common/RecordCard';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import { getTimeFigureProps } from '../common/timeFigure';
import { useDateRange } from '../common/useDateRange';

const COUNT_LABELS = {
  completed_on_time: 'on time',
  completed_late: 'late',
  incomplete: 'incomplete',
  missed: 'missed',
};

function formatStatusCounts(scheduledPatrols) {
  const parts = Object.entries(COUNT_LABELS).map(([status, label]) => {
    const count = scheduledPatrols.filter((item) => item.status === status).length;
    return count > 0 && `${count} ${label}`;
  });
  return joinParts(...parts);
}

export default function ScheduledPatrolsScreen({ navigation }) {
  const { user } = useSession();
  const siteTime = useSiteTime();
  const isOnline = useIsOnline();
  const [range, setRange] = useDateRange();
  const result = useScheduledPatrolList(range);
  // The list is newest first, so further upcoming ones would move the results out of view.
  const nextPatrol = result.items.filter(({ status }) => status === 'upcoming').at(-1);
  const items = result.items.filter((item) => item.status !== 'upcoming' || item === nextPatrol);
  const countText = !result.isLoading && !result.error && formatStatusCounts(items);

  const emptyState = {
    title: 'No rounds on these dates',
    hint: 'A patrol schedule says when rounds are due.',
    action: hasRole(user, 'supervisor')
      ? { label: 'Patrol schedules', onPress: () => navigation.navigate('PatrolSchedules') }
      : undefined,
  };

  function renderScheduledPatrol(scheduledPatrol) {
    const { routeName, dueAt, startedAt, reasons } = scheduledPatrol;
    return (
      <RecordCard
        title={routeName}
        subtitle={joinParts(
          startedAt && `Started ${siteTime.formatTime(startedAt)}`,
          ...reasons.map(({ reason }) => reason)
        )}
        badges={[getScheduledPatrolBadge(scheduledPatrol, result.now)]}
        {...getTimeFigureProps(dueAt, siteTime)}
        onPress={() => navigation.navigate('ScheduledPatrolDetail', { scheduledPatrol })}
      />
    );
  }

  return (
    <Screen title="Rounds">
      <RecordList
        result={{ ...result, items }}
        header={
          <>
            <DateRangeField range={range} onChange={setRange} />
            {!isOnline && (
              <Notice
                tone="grey"
                text="Without signal, a round that a colleague did can show as missed"
              />
            )}
            {Boolean(countText) && <AppText variant="secondary">{countText}</AppText>}
          </>
        }
        emptyState={emptyState}
        renderRecord={renderScheduledPatrol}
      />
    </Screen>
  );
}
