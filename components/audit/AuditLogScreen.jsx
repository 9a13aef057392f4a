import { useMemo, useState } from 'react';

import {
  getActionBadge,
  getEntryTitle,
  getRecordTypeLabel,
  RECORD_TYPE_LABELS,
} from './auditLabels';
import { createAuditEntriesQuery } from '../../caching/auditEntryQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { joinParts } from '../../utils/text';
import ChoiceField from '../common/ChoiceField';
import DateRangeField from '../common/DateRangeField';
import FieldRow from '../common/FieldRow';
import RecordCard from '../common/RecordCard';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import SegmentedControl from '../common/SegmentedControl';
import Toolbar from '../common/Toolbar';
import { getTimeFigureProps } from '../common/timeFigure';
import { useDateRange } from '../common/useDateRange';

const FILTER_OPTIONS = { all: 'All records', ...RECORD_TYPE_LABELS };
const SCOPE_OPTIONS = { site: 'This site', siteless: 'No site' };

export default function AuditLogScreen({ navigation }) {
  const { site, user } = useSession();
  const siteTime = useSiteTime();
  const [range, setRange] = useDateRange();
  const [selectedType, setSelectedType] = useState('all');
  const recordType = selectedType === 'all' ? undefined : selectedType;
  const [scope, setScope] = useState('site');
  const isSiteless = (scope === 'siteless' && user.isOrganisationAdmin) || undefined;
  const { from, to } = range;
  const result = useQuery(
    useMemo(
      () => createAuditEntriesQuery(site, { from, to, recordType, isSiteless }),
      [site, from, to, recordType, isSiteless]
    )
  );

  function renderEntry(entry) {
    return (
      <RecordCard
        title={getEntryTitle(entry)}
        subtitle={joinParts(
          getRecordTypeLabel(entry.recordType),
          `by ${entry.actorName}`,
          entry.delegateName && `sent by ${entry.delegateName}`,
          entry.reason
        )}
        badges={[getActionBadge(entry.action)]}
        {...getTimeFigureProps(entry.receivedAt, siteTime)}
        onPress={() => navigation.navigate('AuditEntry', { entry })}
      />
    );
  }

  return (
    <Screen title="Audit log">
      {user.isOrganisationAdmin && (
        <Toolbar>
          <SegmentedControl options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
        </Toolbar>
      )}
      <RecordList
        result={result}
        header={
          <FieldRow>
            <ChoiceField
              label="Record type"
              options={FILTER_OPTIONS}
              value={selectedType}
              onChange={setSelectedType}
            />
            <DateRangeField range={range} onChange={setRange} />
          </FieldRow>
        }
        renderRecord={renderEntry}
        emptyState={{ title: 'No changes', hint: 'Try other dates, or another record type.' }}
      />
    </Screen>
  );
}
