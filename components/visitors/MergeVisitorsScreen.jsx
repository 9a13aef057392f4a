import { isVisitorQuery } from '@gatebook/domain/visitorSearch';
import { useState } from 'react';

import VisitorCard from './VisitorCard';
import { describeVisitor } from './describeVisitor';
import { useVisitorList } from './useVisitorList';
import { mergeVisitors } from '../../api/visitors';
import { visitorCollection } from '../../caching/visitorQueries';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useServerWrite } from '../../hooks/useServerWrite';
import { joinParts } from '../../utils/text';
import AppText from '../common/AppText';
import RecordHeading from '../common/RecordHeading';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import SearchField from '../common/SearchField';
import Toolbar from '../common/Toolbar';

const EMPTY_STATE = {
  title: 'No other matching visitors',
  hint: 'Try another part of the name, or the phone number.',
};

/** Merges a chosen duplicate into `route.params.visitor`. */
export default function MergeVisitorsScreen({ navigation, route }) {
  const { visitor } = route.params;
  const { feedback } = useStores();
  const { saveRecord } = useServerWrite();
  const [text, setText] = useState(
    () => visitor.fullName.split(/\s+/).findLast(isVisitorQuery) ?? ''
  );
  const result = useVisitorList(text);
  const candidates = result.items.filter(({ id, erasedAt }) => id !== visitor.id && !erasedAt);

  const [mergeDuplicate] = useCommand(async (duplicate) => {
    const isConfirmed = await feedback.requestConfirmation({
      title: `Merge into ${visitor.fullName}?`,
      message: `${joinParts(duplicate.fullName, describeVisitor(duplicate))} will no longer be listed. Their visits, passes and watchlist matches move to ${visitor.fullName}. This cannot be undone.`,
      confirmLabel: 'Merge',
      isDestructive: true,
      hasInputDelay: true,
    });
    if (!isConfirmed) return;
    await saveRecord(visitorCollection, (client) =>
      mergeVisitors(client, visitor.id, duplicate.id)
    );
    feedback.showMessage('Visitors merged');
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen title="Merge a duplicate">
      <Toolbar>
        <SearchField label="Name or phone of the duplicate" value={text} onChange={setText} />
      </Toolbar>
      <RecordList
        result={{ ...result, items: candidates }}
        emptyState={EMPTY_STATE}
        header={
          <>
            <RecordHeading title={visitor.fullName} subtitle={describeVisitor(visitor)} />
            <AppText variant="secondary">
              These details are kept. Choose the other record of the same person.
            </AppText>
          </>
        }
        renderRecord={(candidate) => (
          <VisitorCard visitor={candidate} onPress={() => mergeDuplicate(candidate)} />
        )}
      />
    </Screen>
  );
}
