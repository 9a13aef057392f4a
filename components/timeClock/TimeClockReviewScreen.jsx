import { useState } from 'react';

import ShiftTotalList from './ShiftTotalList';
import TimeEntryList from './TimeEntryList';
import CreateFooter from '../common/CreateFooter';
import DateRangeField from '../common/DateRangeField';
import Screen from '../common/Screen';
import SegmentedControl from '../common/SegmentedControl';
import Toolbar from '../common/Toolbar';
import { useDateRange } from '../common/useDateRange';

const VIEW_OPTIONS = { entries: 'Entries', flagged: 'Flagged', hours: 'Hours' };

export default function TimeClockReviewScreen({ navigation }) {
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
      <CreateFooter label="Add a missed shift" onPress={() => navigation.navigate('AddShift')} />
    </Screen>
  );
}
