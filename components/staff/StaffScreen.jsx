import { buildSearchText, matchesSearchWords, splitSearchWords } from '@gatebook/domain/search';
import { useMemo, useState } from 'react';

import { formatSiteNames, getAccountBadge } from './staffLabels';
import { createStaffListQuery } from '../../caching/staffQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { joinParts } from '../../utils/text';
import CreateFooter from '../common/CreateFooter';
import RecordCard from '../common/RecordCard';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import SearchField from '../common/SearchField';
import Toolbar from '../common/Toolbar';
import ImportButton from '../imports/ImportButton';
import { useAdministeredSites } from '../sites/useAdministeredSites';

export default function StaffScreen({ navigation }) {
  const { site } = useSession();
  const { sites } = useAdministeredSites();
  const [searchText, setSearchText] = useState('');
  const result = useQuery(useMemo(() => createStaffListQuery(site), [site]));

  const getSubtitle = (account) =>
    joinParts(account.employeeNumber, account.email, formatSiteNames(account.siteIds, sites));
  const words = splitSearchWords(searchText);
  const items = result.items.filter((account) =>
    matchesSearchWords(
      buildSearchText(account.displayName, account.phone, getSubtitle(account)),
      words
    )
  );

  return (
    <Screen title="Staff" headerActions={<ImportButton kindName="staff" />}>
      <Toolbar>
        <SearchField
          label="Name, email, number or site"
          value={searchText}
          onChange={setSearchText}
        />
      </Toolbar>
      <RecordList
        result={{ ...result, items }}
        emptyState={{ title: 'No matching staff', hint: 'Check the spelling, or add them.' }}
        renderRecord={(account) => (
          <RecordCard
            title={account.displayName}
            subtitle={getSubtitle(account)}
            badges={[getAccountBadge(account)]}
            onPress={() => navigation.navigate('StaffDetail', { userId: account.id })}
          />
        )}
      />
      <CreateFooter label="New staff member" onPress={() => navigation.navigate('StaffForm')} />
    </Screen>
  );
}
