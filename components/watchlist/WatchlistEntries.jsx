import { buildSearchText, matchesSearchWords, splitSearchWords } from '@gatebook/domain/search';
import { isWatchlistEntryActive } from '@gatebook/domain/watchlist';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { getEntryValues } from './watchlistLabels';
import { createWatchlistEntriesQuery } from '../../caching/watchlistQueries';
import { useSession } from '../../hooks/useSession';
import { useNow, useSiteTime } from '../../hooks/useSiteTime';
import { useWorkingSet } from '../../hooks/useWorkingSet';
import { memoizeByIdentity } from '../../utils/memoize';
import { joinParts } from '../../utils/text';
import CreateFooter from '../common/CreateFooter';
import RecordCard from '../common/RecordCard';
import RecordList from '../common/RecordList';
import SearchField from '../common/SearchField';
import Toolbar from '../common/Toolbar';

const NO_ENTRIES_STATE = {
  title: 'Nobody is on the watchlist',
  hint: 'Add a name, phone, email or plate. A match stops the check-in, even offline.',
};
const NO_RESULTS_STATE = { title: 'No matching entries', hint: 'Check the spelling.' };

const getEntrySearchText = memoizeByIdentity((entry) => buildSearchText(...getEntryValues(entry)));

export default function WatchlistEntries() {
  const navigation = useNavigation();
  const { site } = useSession();
  const { getDate, formatDate } = useSiteTime();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const result = useWorkingSet(useMemo(() => createWatchlistEntriesQuery(site), [site]));
  const hasEntries = result.items.length > 0;
  const words = splitSearchWords(searchText);
  const items = result.items.filter((entry) =>
    matchesSearchWords(getEntrySearchText(entry), words)
  );

  function getExpiryBadge(entry) {
    const lastDate = formatDate(getDate(entry.expiresAt));
    return isWatchlistEntryActive(entry, now)
      ? { label: `Until ${lastDate}`, tone: 'indigo' }
      : { label: `Expired ${lastDate}`, tone: 'grey' };
  }

  function renderEntry(entry) {
    const [title, ...otherValues] = getEntryValues(entry);
    return (
      <RecordCard
        title={title}
        subtitle={joinParts(entry.reason, ...otherValues)}
        badges={entry.expiresAt ? [getExpiryBadge(entry)] : []}
        onPress={() => navigation.navigate('WatchlistEntry', { entry })}
      />
    );
  }

  return (
    <>
      {hasEntries && (
        <Toolbar>
          <SearchField label="Name, contact or plate" value={searchText} onChange={setSearchText} />
        </Toolbar>
      )}
      <RecordList
        result={{ ...result, items }}
        emptyState={hasEntries ? NO_RESULTS_STATE : NO_ENTRIES_STATE}
        renderRecord={renderEntry}
      />
      <CreateFooter label="New entry" onPress={() => navigation.navigate('WatchlistEntry')} />
    </>
  );
}
