import { hasRole } from '@gatebook/domain/roles';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import AssemblyPointDetail from './AssemblyPointDetail';
import PersonCard from './PersonCard';
import { sortPeopleMissingFirst } from './personOrder';
import { buildRollCallDocument } from './rollCallDocument';
import { formatSafeCount, formatStart, getEvacuationBadge } from './rollCallLabels';
import { useServices, useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildRecordExportAction } from '../../offline/rollCallActions';
import { ignoreError } from '../../utils/async';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import RecordHeading from '../common/RecordHeading';
import RecordList from '../common/RecordList';
import ScreenFooter from '../common/ScreenFooter';
import ScrollContent from '../common/ScrollContent';
import SegmentedControl from '../common/SegmentedControl';
import FlagNotices from '../review/FlagNotices';

const EMPTY_STATE = { title: 'Nobody was on site', hint: 'No visitors or staff were listed.' };
const SECTION_LABELS = { people: 'People', rollCalls: 'Assembly points' };

export default function RollCallDetail({ evacuation, onRefresh }) {
  const navigation = useNavigation();
  const { printing, createId } = useServices();
  const { outbox } = useStores();
  const { user, site } = useSession();
  const { formatTimestamp } = useSiteTime();
  const [section, setSection] = useState('people');
  const people = useMemo(() => sortPeopleMissingFirst(evacuation.people), [evacuation.people]);
  const flags = new Set(evacuation.rollCalls.flatMap((rollCall) => rollCall.flags ?? []));
  const [sharePdf, isSharing] = useCommand(async () => {
    // A storage failure must not block the PDF during an evacuation.
    outbox.enqueueAction(buildRecordExportAction(createId(), evacuation)).catch(ignoreError);
    await printing.sharePdf(buildRollCallDocument(evacuation, site));
  });

  const header = (
    <>
      <RecordHeading title={formatSafeCount(evacuation)} badge={getEvacuationBadge(evacuation)} />
      <AppText variant="secondary">{formatStart(evacuation, formatTimestamp)}</AppText>
      <FlagNotices flags={[...flags]} />
      <SegmentedControl options={SECTION_LABELS} value={section} onChange={setSection} />
    </>
  );

  return (
    <>
      {section === 'people' ? (
        <RecordList
          result={{ items: people, refreshQuery: onRefresh }}
          emptyState={EMPTY_STATE}
          renderRecord={(person) => <PersonCard person={person} hasStatusBadge />}
          header={header}
        />
      ) : (
        <ScrollContent onRefresh={onRefresh}>
          {header}
          {evacuation.rollCalls.map((rollCall) => (
            <AssemblyPointDetail key={rollCall.id} evacuation={evacuation} rollCall={rollCall} />
          ))}
          {hasRole(user, 'supervisor') && !evacuation.isPending && (
            <ActionButton
              label="Merge with another roll call"
              variant="secondary"
              onPress={() => navigation.navigate('MergeRollCalls', { evacuationId: evacuation.id })}
            />
          )}
        </ScrollContent>
      )}
      <ScreenFooter>
        <ActionButton
          label="Share as PDF"
          icon="share-outline"
          isBusy={isSharing}
          onPress={sharePdf}
        />
      </ScreenFooter>
    </>
  );
}
