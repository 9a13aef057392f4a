import FieldChange from './FieldChange';
import { describeChanges } from './auditChanges';
import { getActionBadge, getEntryTitle, getRecordTypeLabel } from './auditLabels';
import { useSiteTime } from '../../hooks/useSiteTime';
import { formatFullTimestamp } from '../../utils/dates';
import DetailPanel from '../common/DetailPanel';
import Panel from '../common/Panel';
import RecordHeading from '../common/RecordHeading';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import SectionTitle from '../common/SectionTitle';
import EraseDeletedVisitorButton from '../visitors/EraseDeletedVisitorButton';

function getValuesTitle({ oldValues, newValues }) {
  if (oldValues && newValues) return 'What changed';
  return newValues ? 'What was recorded' : 'What was removed';
}

export default function AuditEntryScreen({ route }) {
  const { entry } = route.params;
  const siteTime = useSiteTime();
  const changes = describeChanges(entry, siteTime);
  const isEdit = Boolean(entry.oldValues && entry.newValues);

  return (
    <Screen title="Audit entry">
      <ScrollContent>
        <RecordHeading
          title={getEntryTitle(entry)}
          subtitle={getRecordTypeLabel(entry.recordType)}
          badge={getActionBadge(entry.action)}
        />
        <DetailPanel
          rows={{
            By: entry.actorName,
            'Sent for them by': entry.delegateName,
            Received: formatFullTimestamp(entry.receivedAt, siteTime.timezone),
            Reason: entry.reason,
          }}
        />
        {changes.length > 0 && (
          <>
            <SectionTitle title={getValuesTitle(entry)} />
            <Panel>
              {changes.map(({ field, ...change }) => (
                <FieldChange key={field} {...change} isEdit={isEdit} />
              ))}
            </Panel>
          </>
        )}
        {entry.recordType === 'visitor' && entry.action === 'delete' && (
          <EraseDeletedVisitorButton auditEntry={entry} />
        )}
      </ScrollContent>
    </Screen>
  );
}
