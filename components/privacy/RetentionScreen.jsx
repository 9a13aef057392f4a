import { useMemo } from 'react';

import RetentionForm from './RetentionForm';
import { createRetentionPolicyQuery } from '../../caching/retentionQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import QueryPlaceholder from '../common/QueryPlaceholder';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';

const EMPTY_STATE = { title: 'This site no longer exists', hint: 'It may have been deleted.' };

export default function RetentionScreen() {
  const { site } = useSession();
  const result = useQuery(useMemo(() => createRetentionPolicyQuery(site), [site]));
  const [policy] = result.items;

  if (policy) return <RetentionForm policy={policy} />;
  return (
    <Screen title="Retention">
      <ScrollContent>
        <QueryPlaceholder result={result} emptyState={EMPTY_STATE} />
      </ScrollContent>
    </Screen>
  );
}
