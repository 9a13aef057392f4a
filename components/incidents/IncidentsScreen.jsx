import { INCIDENT_SEVERITY_LABELS, INCIDENT_STATUS_LABELS } from '@gatebook/domain/incidents';
import { useMemo, useState } from 'react';

import IncidentCard from './IncidentCard';
import { createIncidentListQuery } from '../../caching/incidentQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import ChoiceField from '../common/ChoiceField';
import CreateFooter from '../common/CreateFooter';
import FieldRow from '../common/FieldRow';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';

const ANY_VALUE = 'any';
const STATUS_OPTIONS = { [ANY_VALUE]: 'Any', ...INCIDENT_STATUS_LABELS };
const SEVERITY_OPTIONS = { [ANY_VALUE]: 'Any', ...INCIDENT_SEVERITY_LABELS };

export default function IncidentsScreen({ navigation }) {
  const { site } = useSession();
  const [filter, setFilter] = useState({});
  const result = useQuery(useMemo(() => createIncidentListQuery(site, filter), [site, filter]));

  function getFilterProps(name) {
    return {
      value: filter[name] ?? ANY_VALUE,
      onChange: (value) =>
        setFilter({ ...filter, [name]: value === ANY_VALUE ? undefined : value }),
    };
  }

  const emptyState =
    filter.status || filter.severity
      ? {
          title: 'No matching incidents',
          hint: 'Try another status or severity.',
          action: { label: 'Show all', onPress: () => setFilter({}) },
        }
      : {
          title: 'No incidents',
          hint: 'Security, safety and property incidents at this site show here.',
        };

  return (
    <Screen title="Incidents">
      <RecordList
        result={result}
        header={
          <FieldRow>
            <ChoiceField label="Status" options={STATUS_OPTIONS} {...getFilterProps('status')} />
            <ChoiceField
              label="Severity"
              options={SEVERITY_OPTIONS}
              {...getFilterProps('severity')}
            />
          </FieldRow>
        }
        renderRecord={(incident) => (
          <IncidentCard
            incident={incident}
            onPress={() => navigation.navigate('IncidentDetail', { incidentId: incident.id })}
          />
        )}
        emptyState={emptyState}
      />
      <CreateFooter
        label="New incident"
        onPress={() => navigation.navigate('NewIncident', undefined, { pop: true })}
      />
    </Screen>
  );
}
