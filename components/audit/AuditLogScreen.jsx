import { useMemo } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import {
  getActionBadge,
  getEntryTitle,
  getRecordTypeLabel,
  RECORD_TYPE_LABELS,
} from './auditLabels';
import { createAuditEntriesQuery } from '../../caching/auditEntryQueries';
import { useQuery } from '../../stores/useQuery';
import { useSession } from '../../stores/useSession';
import { useSiteTime } from '../../stores/useSiteTime';
import { joinParts } from '../../utils/text';
import DateRangeField from '../common/DateRangeField';
import FieldRow from '../common/FieldRow';
import FormPickerField from '../common/FormPickerField';
import RecordCard from '../common/RecordCard';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import Toolbar from '../common/Toolbar';
import { useDateRange } from '../common/useDateRange';

const FILTER_OPTIONS = { all: 'All records', ...RECORD_TYPE_LABELS };

export default function AuditLogScreen({ navigation }) {
  const { site } = useSession();
  const { today, getDate, formatDate, formatTime } = useSiteTime();
  const [range, setRange] = useDateRange();
  const filterForm = useForm({ defaultValues: { recordType: 'all' } });
  const selectedType = useWatch({ control: filterForm.control, name: 'recordType' });
  const recordType = selectedType === 'all' ? undefined : selectedType;
  const { from, to } = range;
  const result = useQuery(
    useMemo(
      () => createAuditEntriesQuery(site, { from, to, recordType }),
      [site, from, to, recordType]
    )
  );

  function renderEntry(entry) {
    const date = getDate(entry.receivedAt);
    return (
      <RecordCard
        title={getEntryTitle(entry)}
        subtitle={joinParts(
          getRecordTypeLabel(entry.recordType),
          `by ${entry.actorName}`,
          entry.reason
        )}
        badges={[getActionBadge(entry.action)]}
        figure={formatTime(entry.receivedAt)}
        figureCaption={date === today ? undefined : formatDate(date)}
        onPress={() => navigation.navigate('AuditEntry', { entry })}
      />
    );
  }

  return (
    <Screen title="Audit log">
      <Toolbar>
        <FieldRow>
          <DateRangeField range={range} onChange={setRange} />
          <FormProvider {...filterForm}>
            <FormPickerField name="recordType" label="Record type" options={FILTER_OPTIONS} />
          </FormProvider>
        </FieldRow>
      </Toolbar>
      <RecordList
        result={result}
        renderRecord={renderEntry}
        emptyState={{ title: 'No changes', hint: 'Try other dates, or another record type.' }}
      />
    </Screen>
  );
}
