import { useState } from 'react';

import DailyReportList from './DailyReportList';
import DateRangeField from '../common/DateRangeField';
import FieldRow from '../common/FieldRow';
import SiteFilterField from '../common/SiteFilterField';
import { useDateRange } from '../common/useDateRange';

const EMPTY_STATE = { title: 'No daily reports', hint: 'Choose another site or other dates.' };

export default function AllDailyReports() {
  const [site, setSite] = useState(null);
  const [range, setRange] = useDateRange();
  return (
    <DailyReportList
      filter={{ siteId: site?.id, from: range.from, to: range.to, preset: range.preset }}
      emptyState={EMPTY_STATE}
      header={
        <FieldRow>
          <SiteFilterField site={site} onChange={setSite} />
          <DateRangeField range={range} onChange={setRange} />
        </FieldRow>
      }
    />
  );
}
