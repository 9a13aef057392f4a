import { isVisitorQuery } from '@gatebook/domain/visitorSearch';
import { useState } from 'react';

import VisitorCard from './VisitorCard';
import { useVisitorList } from './useVisitorList';
import { useIsOnline } from '../../hooks/useIsOnline';
import CreateFooter from '../common/CreateFooter';
import Notice from '../common/Notice';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import SearchField from '../common/SearchField';
import Toolbar from '../common/Toolbar';

const NO_MATCH_STATE = {
  title: 'No matching visitors',
  hint: 'Type the start of a first or last name, or a phone number.',
};

export default function VisitorsScreen({ navigation }) {
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const result = useVisitorList(text);
  const noVisitorsState = {
    title: 'No visitors yet',
    hint: 'Each walk-in and booking adds its visitor here.',
    action: { label: 'Register a walk-in', onPress: () => navigation.navigate('WalkIn') },
  };

  return (
    <Screen title="Visitors">
      <Toolbar>
        <SearchField label="Name or phone number" value={text} onChange={setText} />
        {!isOnline && <Notice tone="grey" text="Showing only the visitors saved on this device" />}
      </Toolbar>
      <RecordList
        result={result}
        emptyState={isVisitorQuery(text) ? NO_MATCH_STATE : noVisitorsState}
        renderRecord={(visitor) => (
          <VisitorCard
            visitor={visitor}
            onPress={() => navigation.navigate('VisitorDetail', { visitorId: visitor.id })}
          />
        )}
      />
      <CreateFooter label="New visitor" onPress={() => navigation.navigate('VisitorForm')} />
    </Screen>
  );
}
