import { useMemo } from 'react';

import PersonCard from './PersonCard';
import { sortPeopleMissingFirst } from './personOrder';
import { buildRollCallDocument } from './rollCallDocument';
import { formatSafeCount, getRollCallBadge, getRollCallDetailRows } from './rollCallLabels';
import { useServices } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import ActionButton from '../common/ActionButton';
import DetailPanel from '../common/DetailPanel';
import RecordHeading from '../common/RecordHeading';
import RecordList from '../common/RecordList';
import ScreenFooter from '../common/ScreenFooter';
import FlagNotices from '../review/FlagNotices';

const EMPTY_STATE = { title: 'Nobody was on site', hint: 'No visitors or staff were listed.' };

export default function RollCallDetail({ rollCall, onRefresh }) {
  const { printing } = useServices();
  const { site } = useSession();
  const { formatTimestamp } = useSiteTime();
  const people = useMemo(() => sortPeopleMissingFirst(rollCall.people), [rollCall.people]);
  const [sharePdf, isSharing] = useCommand(() =>
    printing.sharePdf(buildRollCallDocument(rollCall, site))
  );

  return (
    <>
      <RecordList
        result={{ items: people, refreshQuery: onRefresh }}
        emptyState={EMPTY_STATE}
        renderRecord={(person) => <PersonCard person={person} />}
        header={
          <>
            <RecordHeading title={formatSafeCount(rollCall)} badge={getRollCallBadge(rollCall)} />
            <FlagNotices flags={rollCall.flags} />
            <DetailPanel rows={getRollCallDetailRows(rollCall, formatTimestamp)} />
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
