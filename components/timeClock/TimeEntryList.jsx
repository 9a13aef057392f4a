import { useMemo } from 'react';

import TimeEntryCard from './TimeEntryCard';
import { createTimeEntryListQuery } from '../../caching/timeEntryQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import RecordList from '../common/RecordList';

/** @param {true} [props.isFlagged] */
export default function TimeEntryList({ range: { from, to }, isFlagged, header }) {
  const { site } = useSession();
  const query = useMemo(
    () => createTimeEntryListQuery(site, { from, to, isFlagged }),
    [site, from, to, isFlagged]
  );
  return (
    <RecordList
      result={useQuery(query)}
      header={header}
      renderRecord={(entry) => <TimeEntryCard entry={entry} />}
      emptyState={{
        title: isFlagged ? 'No flagged entries' : 'Nobody clocked in or out',
        hint: 'Choose other dates to see earlier entries.',
      }}
    />
  );
}
