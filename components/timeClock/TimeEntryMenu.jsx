import { hasRole, isSiteMember } from '@gatebook/domain/roles';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { deleteTimeEntry } from '../../api/timeEntries';
import { timeEntryCollection } from '../../caching/timeEntryQueries';
import { useStores } from '../../contexts/storesContext';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';
import ReasonDialog from '../common/ReasonDialog';

function getPairedEntry(entry, shift) {
  if (!shift?.endedAt) return null;
  return entry.kind === 'in'
    ? { id: shift.outEntryId, siteId: shift.outSiteId, kind: 'out', at: shift.endedAt }
    : { id: shift.id, siteId: shift.siteId, kind: 'in', at: shift.startedAt };
}

export default function TimeEntryMenu({ entry, shift }) {
  const navigation = useNavigation();
  const { feedback } = useStores();
  const { user } = useSession();
  const { formatTimestamp } = useSiteTime();
  const { deleteRecord } = useServerWrite();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const isSupervisor = hasRole(user, 'supervisor');
  const pairedEntry = getPairedEntry(entry, shift);
  const canOpenPairedEntry = pairedEntry !== null && isSiteMember(user, pairedEntry.siteId);

  async function deleteEntry(reason) {
    await deleteRecord(timeEntryCollection, entry.id, (client) =>
      deleteTimeEntry(client, entry.id, reason)
    );
    feedback.showMessage('Entry deleted');
    navigation.goBack();
  }

  if (!isSupervisor && !canOpenPairedEntry) return null;
  return (
    <>
      <Panel>
        {canOpenPairedEntry && (
          <MenuRow
            title={`See the clock-${pairedEntry.kind}`}
            hint={formatTimestamp(pairedEntry.at)}
            icon="swap-horizontal-outline"
            tone="violet"
            onPress={() => navigation.replace('TimeEntryDetail', { timeEntryId: pairedEntry.id })}
          />
        )}
        {isSupervisor && shift?.endedAt === null && (
          <MenuRow
            title="Close shift"
            hint="Add a forgotten clock-out"
            icon="log-out-outline"
            tone="amber"
            onPress={() => navigation.navigate('CloseShift', { entry })}
          />
        )}
        {isSupervisor && (
          <MenuRow
            title="Correct time"
            icon="create-outline"
            onPress={() => navigation.navigate('CorrectTimeEntry', { entry, shift })}
          />
        )}
        {isSupervisor && (
          <MenuRow
            title="Delete entry"
            icon="trash-outline"
            tone="red"
            onPress={() => setIsDeleteDialogOpen(true)}
          />
        )}
      </Panel>
      {isDeleteDialogOpen && (
        <ReasonDialog
          title="Delete this entry?"
          message="Its selfie is deleted too. The other details stay in the audit log."
          confirmLabel="Delete"
          isDestructive
          onSubmit={deleteEntry}
          onClose={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </>
  );
}
