import { useMemo } from 'react';

import { createPatrolRoutesQuery } from '../../caching/patrolQueries';
import { useSession } from '../../hooks/useSession';
import { useWorkingSet } from '../../hooks/useWorkingSet';
import CreateFooter from '../common/CreateFooter';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import PatrolRouteCard from '../patrol/PatrolRouteCard';

const EMPTY_STATE = {
  title: 'No routes yet',
  hint: 'Add a route to choose its checkpoints and how long a round may take.',
};

export default function PatrolRoutesScreen({ navigation }) {
  const { site } = useSession();
  const result = useWorkingSet(useMemo(() => createPatrolRoutesQuery(site), [site]));
  const openForm = (patrolRoute) => navigation.navigate('PatrolRouteForm', { patrolRoute });

  return (
    <Screen title="Patrol routes">
      <RecordList
        result={result}
        emptyState={EMPTY_STATE}
        renderRecord={(patrolRoute) => (
          <PatrolRouteCard patrolRoute={patrolRoute} onPress={() => openForm(patrolRoute)} />
        )}
      />
      <CreateFooter label="New route" onPress={openForm} />
    </Screen>
  );
}
