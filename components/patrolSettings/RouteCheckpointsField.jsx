import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useController } from 'react-hook-form';

import CheckpointOrderList from './CheckpointOrderList';
import { createCheckpointsQuery } from '../../caching/patrolQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { colors } from '../../theme';
import AppText from '../common/AppText';
import FieldError from '../common/FieldError';
import Icon from '../common/Icon';
import Panel from '../common/Panel';
import PanelRow from '../common/PanelRow';
import QueryPlaceholder from '../common/QueryPlaceholder';
import SectionTitle from '../common/SectionTitle';

/** The `checkpointIds` of the enclosing form. */
export default function RouteCheckpointsField({ getCheckpointName }) {
  const navigation = useNavigation();
  const { site } = useSession();
  const { field, fieldState } = useController({ name: 'checkpointIds' });
  const { value: selectedIds, onChange } = field;
  const result = useQuery(useMemo(() => createCheckpointsQuery(site), [site]));

  const unselectedCheckpoints = result.items.filter(({ id }) => !selectedIds.includes(id));
  const emptyState = {
    title: result.items.length > 0 ? 'Every checkpoint is on this route' : 'No checkpoints yet',
    hint: 'Tap New checkpoint to add a place that guards must visit.',
  };

  return (
    <>
      <SectionTitle title="On this route" />
      {selectedIds.length > 0 ? (
        <CheckpointOrderList
          checkpointIds={selectedIds}
          getName={getCheckpointName}
          onChange={onChange}
        />
      ) : (
        <AppText variant="secondary">Add checkpoints below, in the order of the round.</AppText>
      )}
      <FieldError message={fieldState.error?.message} />

      <SectionTitle
        title="Available"
        action={{ label: 'New checkpoint', onPress: () => navigation.navigate('CheckpointForm') }}
      />
      {unselectedCheckpoints.length > 0 ? (
        <Panel>
          {unselectedCheckpoints.map(({ id, name }) => (
            <PanelRow
              key={id}
              label={`Add ${name}`}
              leading={<Icon name="add-circle-outline" size={24} color={colors.primary} />}
              onPress={() => onChange([...selectedIds, id])}>
              <AppText>{name}</AppText>
            </PanelRow>
          ))}
        </Panel>
      ) : (
        <QueryPlaceholder result={result} emptyState={emptyState} />
      )}
    </>
  );
}
