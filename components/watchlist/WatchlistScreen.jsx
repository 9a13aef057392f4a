import { useState } from 'react';

import WatchlistEntries from './WatchlistEntries';
import WatchlistMatches from './WatchlistMatches';
import Screen from '../common/Screen';
import SegmentedControl from '../common/SegmentedControl';
import Toolbar from '../common/Toolbar';
import ImportButton from '../imports/ImportButton';

const TAB_LABELS = { entries: 'Entries', matches: 'Matches' };

export default function WatchlistScreen() {
  const [tab, setTab] = useState('entries');
  return (
    <Screen title="Watchlist" headerActions={<ImportButton kindName="watchlist" />}>
      <Toolbar>
        <SegmentedControl options={TAB_LABELS} value={tab} onChange={setTab} />
      </Toolbar>
      {tab === 'entries' ? <WatchlistEntries /> : <WatchlistMatches />}
    </Screen>
  );
}
