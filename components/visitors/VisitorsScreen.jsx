import { useMemo } from 'react';

import { createVisitorListQuery } from '../../caching/visitorQueries';
import { useQuery } from '../../stores/useQuery';
import { useSession } from '../../stores/useSession';
import { joinParts } from '../../utils/text';
import IconCircle from '../common/IconCircle';
import RecordCard from '../common/RecordCard';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';

export default function VisitorsScreen({ navigation }) {
  const { site } = useSession();
  const result = useQuery(useMemo(() => createVisitorListQuery(site), [site]));

  return (
    <Screen title="Visitors">
      <RecordList
        result={result}
        emptyState={{
          title: 'No visitors yet',
          hint: 'Each walk-in and booking adds its visitor here.',
          action: { label: 'Register a walk-in', onPress: () => navigation.navigate('WalkIn') },
        }}
        renderRecord={(visitor) => (
          <RecordCard
            title={visitor.fullName}
            subtitle={joinParts(visitor.company, visitor.phone ?? visitor.email)}
            leading={<IconCircle icon="person-outline" tone="violet" />}
            onPress={() => navigation.navigate('VisitorDetail', { visitorId: visitor.id })}
          />
        )}
      />
    </Screen>
  );
}
