import { useMemo } from 'react';

import PatrolSessionCard from './PatrolSessionCard';
import { createPatrolHistoryQuery } from '../../caching/patrolQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { useNow } from '../../hooks/useSiteTime';
import DateRangeField from '../common/DateRangeField';
import RecordList from '../common/RecordList';
import SectionTitle from '../common/SectionTitle';
import { useDateRange } from '../common/useDateRange';

const EMPTY_STATE = { title: 'No patrols', hint: 'Choose other dates to see earlier patrols.' };

/** @param {string} [props.title] Set in a side pane, which has no ScreenHeader. */
export default function PatrolHistoryList({ title }) {
  const { site } = useSession();
  const now = useNow();
  const [range, setRange] = useDateRange();
  const result = useQuery(useMemo(() => createPatrolHistoryQuery(site, range), [site, range]));
  return (
    <RecordList
      result={result}
      header={
        <>
          {Boolean(title) && <SectionTitle title={title} />}
          <DateRangeField range={range} onChange={setRange} />
        </>
      }
      emptyState={EMPTY_STATE}
      renderRecord={(session) => <PatrolSessionCard session={session} now={now} />}
    />
  );
}
