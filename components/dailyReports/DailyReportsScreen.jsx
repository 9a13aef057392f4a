import { canReadAllSites } from '@gatebook/domain/roles';
import { useState } from 'react';

import AllDailyReports from './AllDailyReports';
import DailyReportList from './DailyReportList';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import CreateFooter from '../common/CreateFooter';
import Screen from '../common/Screen';
import SegmentedControl from '../common/SegmentedControl';
import Toolbar from '../common/Toolbar';

const SCOPE_LABELS = { all: 'Everyone', own: 'Mine' };

export default function DailyReportsScreen({ navigation }) {
  const { user, site, sites } = useSession();
  const { today } = useSiteTime();
  const [scope, setScope] = useState('all');
  const canReadAll = canReadAllSites(user);
  const showsAllSites = canReadAll && scope === 'all';

  return (
    <Screen
      title="Daily reports"
      subtitle={!showsAllSites && sites.length > 1 ? site.name : undefined}>
      {canReadAll && (
        <Toolbar>
          <SegmentedControl options={SCOPE_LABELS} value={scope} onChange={setScope} />
        </Toolbar>
      )}
      {showsAllSites ? (
        <AllDailyReports />
      ) : (
        <DailyReportList
          filter={{ siteId: site.id, guardId: user.id }}
          emptyState={{
            title: 'No daily reports yet',
            hint: 'Write one at the end of each shift.',
          }}
        />
      )}
      <CreateFooter
        label="New daily report"
        onPress={() => navigation.navigate('DailyReport', { date: today })}
      />
    </Screen>
  );
}
