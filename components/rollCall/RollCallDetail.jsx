import { useMemo } from 'react';

import PersonCard from './PersonCard';
import { sortMissingFirst } from './personOrder';
import { buildRollCallDocument } from './rollCallDocument';
import { formatSafeCount, getRollCallBadge, getRollCallFacts } from './rollCallLabels';
import { useServices } from '../../contexts/storesContext';
import { useCommand } from '../../stores/useCommand';
import { useSession } from '../../stores/useSession';
import { useSiteTime } from '../../stores/useSiteTime';
import ActionButton from '../common/ActionButton';
import DetailPanel from '../common/DetailPanel';
import RecordHeading from '../common/RecordHeading';
import RecordList from '../common/RecordList';
import ScreenFooter from '../common/ScreenFooter';

const EMPTY_STATE = { title: 'Nobody was on site', hint: 'No visitors or staff were listed.' };

export default function RollCallDetail({ rollCall, onRefresh }) {
  const { printing } = useServices();
  const { site } = useSession();
  const { formatTimestamp } = useSiteTime();
  const people = useMemo(() => sortMissingFirst(rollCall.people), [rollCall.people]);
  const [sharePdf, isSharing] = useCommand(() =>
    printing.sharePdf(buildRollCallDocument(rollCall, site))
  );

  return (
    <>
      <RecordList
        result={{ items: people, refresh: onRefresh }}
        emptyState={EMPTY_STATE}
        renderRecord={(person) => <PersonCard person={person} />}
        header={
          <>
            <RecordHeading title={formatSafeCount(rollCall)} badge={getRollCallBadge(rollCall)} />
            <DetailPanel rows={getRollCallFacts(rollCall, formatTimestamp)} />
          </>
        }
      />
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
