import { hasRole } from '@gatebook/domain/roles';
import { useMemo } from 'react';

import { createLateTextListQuery } from '../../caching/erasureQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { joinParts } from '../../utils/text';
import { getRecordTypeLabel } from '../audit/auditLabels';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Notice from '../common/Notice';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';

const EXPLANATION = 'These were waiting on a device when someone was erased, and may name them.';
const ADMIN_INSTRUCTION = 'Erase any such name, then mark this as reviewed in the list.';
const SUPERVISOR_INSTRUCTION = 'Ask an admin to check them.';
const EMPTY_STATE = { title: 'No texts to check', hint: 'None has come in after an erasure.' };

export default function LateTextsScreen({ navigation }) {
  const { user, site } = useSession();
  const { formatTimestamp } = useSiteTime();
  const result = useQuery(
    useMemo(() => createLateTextListQuery(site), [site]),
    { isPolled: true }
  );
  const isAdmin = hasRole(user, 'admin');

  function renderRecord({ recordType, queuedAt, texts }) {
    return (
      <Card>
        <AppText variant="secondary">
          {joinParts(getRecordTypeLabel(recordType), formatTimestamp(queuedAt))}
        </AppText>
        <AppText selectable>{texts.join('\n')}</AppText>
      </Card>
    );
  }

  return (
    <Screen title="Sent after an erasure">
      <RecordList
        result={result}
        header={
          <Notice text={`${EXPLANATION} ${isAdmin ? ADMIN_INSTRUCTION : SUPERVISOR_INSTRUCTION}`} />
        }
        renderRecord={renderRecord}
        emptyState={EMPTY_STATE}
      />
      {isAdmin && (
        <ScreenFooter>
          <ActionButton label="Erase a name" onPress={() => navigation.navigate('EraseName')} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
