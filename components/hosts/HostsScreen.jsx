import { useMemo, useState } from 'react';

import { searchHosts } from './hostDirectory';
import { createHostsQuery } from '../../caching/hostQueries';
import { useSession } from '../../hooks/useSession';
import { useWorkingSet } from '../../hooks/useWorkingSet';
import { joinParts } from '../../utils/text';
import CreateFooter from '../common/CreateFooter';
import RecordCard from '../common/RecordCard';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import SearchField from '../common/SearchField';
import Toolbar from '../common/Toolbar';
import ImportButton from '../imports/ImportButton';

const NO_HOSTS_STATE = {
  title: 'No hosts yet',
  hint: 'Add the people whom visitors come to see. Guards can then choose, call and message them.',
};
const NO_RESULTS_STATE = { title: 'No matching hosts', hint: 'Check the spelling.' };

export default function HostsScreen({ navigation }) {
  const { site } = useSession();
  const [searchText, setSearchText] = useState('');
  const result = useWorkingSet(useMemo(() => createHostsQuery(site), [site]));
  const hasHosts = result.items.length > 0;

  return (
    <Screen title="Hosts" headerActions={<ImportButton kindName="hosts" />}>
      {hasHosts && (
        <Toolbar>
          <SearchField label="Name or destination" value={searchText} onChange={setSearchText} />
        </Toolbar>
      )}
      <RecordList
        result={{ ...result, items: searchHosts(result.items, searchText) }}
        emptyState={hasHosts ? NO_RESULTS_STATE : NO_HOSTS_STATE}
        renderRecord={(host) => (
          <RecordCard
            title={host.fullName}
            subtitle={joinParts(host.destination, host.phone, host.email)}
            onPress={() => navigation.navigate('HostForm', { host })}
          />
        )}
      />
      <CreateFooter label="New host" onPress={() => navigation.navigate('HostForm')} />
    </Screen>
  );
}
