import { useState } from 'react';

import ShiftTotalList from './ShiftTotalList';
import TimeEntryList from './TimeEntryList';
import DateRangeField from '../common/DateRangeField';
import Screen from '../common/Screen';
import SegmentedControl from '../common/SegmentedControl';
import Toolbar from '../common/Toolbar';
import { useDateRange } from '../common/useDateRange';

const VIEW_OPTIONS = { entries: 'Entries', flagged: 'Flagged', hours: 'Hours' };

export default function TimeClockReviewScreen() {
  const [view, setView] = useState('entries');
  const [range, setRange] = useDateRange();
  const listProps = { range, header: <DateRangeField range={range} onChange={setRange} /> };

  return (
    <Screen title="Time clock">
      <Toolbar>
        <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
      </Toolbar>
      {view === 'entries' && <TimeEntryList {...listProps} />}
      {view === 'flagged' && <TimeEntryList {...listProps} isFlagged />}
      {view === 'hours' && <ShiftTotalList {...listProps} />}
    </Screen>
  );
}
