import { useMemo } from 'react';

import { useLabelCommands } from './useLabelCommands';
import { createCheckpointsQuery, createPatrolRoutesQuery } from '../../caching/patrolQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { useWorkingSet } from '../../hooks/useWorkingSet';
import { joinParts } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import CreateFooter from '../common/CreateFooter';
import IconCircle from '../common/IconCircle';
import RecordCard from '../common/RecordCard';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';

const EMPTY_STATE = {
  title: 'No checkpoints yet',
  hint: 'Add each place that guards must visit, then print its QR label and put it up there.',
};

function describeRoutes(checkpoint, patrolRoutes) {
  const routeNames = patrolRoutes
    .filter(({ checkpointIds }) => checkpointIds.includes(checkpoint.id))
    .map(({ name }) => name);
  return joinParts(...routeNames) || 'Not on a route';
}

export default function CheckpointsScreen({ navigation }) {
  const { site } = useSession();
  const result = useQuery(useMemo(() => createCheckpointsQuery(site), [site]));
  const patrolRoutes = useWorkingSet(useMemo(() => createPatrolRoutesQuery(site), [site])).items;
  const { printProps, shareProps } = useLabelCommands(result.items);

  const labelButtons = (
    <ButtonRow>
      <ActionButton
        label="Print all"
        icon="print-outline"
        variant="secondary"
        isCompact
        {...printProps}
      />
      <ActionButton
        label="Share all"
        icon="share-outline"
        variant="secondary"
        isCompact
        {...shareProps}
      />
    </ButtonRow>
  );

  return (
    <Screen title="Checkpoints">
      <RecordList
        result={result}
        header={result.items.length > 0 ? labelButtons : null}
        emptyState={EMPTY_STATE}
        renderRecord={(checkpoint) => (
          <RecordCard
            leading={<IconCircle icon="qr-code-outline" />}
            title={checkpoint.name}
            subtitle={describeRoutes(checkpoint, patrolRoutes)}
            onPress={() => navigation.navigate('CheckpointDetail', { checkpointId: checkpoint.id })}
          />
        )}
      />
      <CreateFooter label="New checkpoint" onPress={() => navigation.navigate('CheckpointForm')} />
    </Screen>
  );
}
