import { formatWeeklyWindow } from '@gatebook/domain/weeklyWindows';

import { useSiteTime } from '../../hooks/useSiteTime';
import { formatDuration } from '../../utils/dates';
import CreateFooter from '../common/CreateFooter';
import IconButton from '../common/IconButton';
import RecordCard from '../common/RecordCard';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import { usePatrolRoutesById, usePatrolSchedules } from '../scheduledPatrols/useScheduledPatrols';

export default function PatrolSchedulesScreen({ navigation }) {
  const result = usePatrolSchedules();
  const routesById = usePatrolRoutesById();
  const { today, getDate, formatDate } = useSiteTime();
  const hasRoutes = routesById.size > 0;
  const openForm = (schedule) => navigation.navigate('PatrolScheduleForm', { schedule });

  const nextStep = hasRoutes
    ? { hint: 'Add one to remind guards of each round, and to be alerted when one is overdue.' }
    : {
        hint: 'A schedule says when a route is due, so add a route first.',
        action: { label: 'Set up routes', onPress: () => navigation.navigate('PatrolRoutes') },
      };

  function renderSchedule(schedule) {
    const startDate = getDate(schedule.validFrom);
    const badges = [
      { label: `Every ${formatDuration(schedule.intervalMin)}`, tone: 'indigo' },
      { label: `${formatDuration(schedule.graceMin)} grace`, tone: 'grey' },
      startDate > today && { label: `Starts ${formatDate(startDate)}`, tone: 'amber' },
    ];
    return (
      <RecordCard
        title={routesById.get(schedule.routeId)?.name}
        subtitle={formatWeeklyWindow(schedule)}
        badges={badges.filter(Boolean)}
        onPress={() => openForm(schedule)}
      />
    );
  }

  return (
    <Screen
      title="Patrol schedules"
      headerActions={
        <IconButton
          icon="list-outline"
          label="Past rounds"
          onPress={() => navigation.navigate('ScheduledPatrols')}
        />
      }>
      <RecordList
        result={result}
        emptyState={{ title: 'No schedules yet', ...nextStep }}
        renderRecord={renderSchedule}
      />
      {hasRoutes && <CreateFooter label="New schedule" onPress={openForm} />}
    </Screen>
  );
}
