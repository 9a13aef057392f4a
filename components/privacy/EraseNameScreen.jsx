import { useMemo, useState } from 'react';

import MentionChecklists from './MentionChecklists';
import { MENTION_ERASURE_HINT } from './privacyText';
import { useRecordSelection } from './useRecordSelection';
import { eraseMentions } from '../../api/erasure';
import { createMentionListQuery } from '../../caching/erasureQueries';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useQuery } from '../../hooks/useQuery';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import { formatCount } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import EmptyState from '../common/EmptyState';
import QueryPlaceholder from '../common/QueryPlaceholder';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import ScrollContent from '../common/ScrollContent';
import SearchField from '../common/SearchField';
import Toolbar from '../common/Toolbar';

// Each search reads every text at the user's sites.
const SEARCH_DEBOUNCE_MS = 800;

const INITIAL_STATE = {
  title: 'Erase a name from texts',
  hint: 'Use this for a nickname, a misspelling, or a text that came in after a visitor was erased. It searches all your sites.',
};
const EMPTY_STATE = { title: 'No text has this', hint: 'Try another spelling.' };

export default function EraseNameScreen() {
  const { site } = useSession();
  const { feedback, sync } = useStores();
  const { sendRequest } = useServerWrite();
  const [text, setText] = useState('');
  const q = text.trim();
  const result = useQuery(
    useMemo(() => createMentionListQuery(site, q), [site, q]),
    { debounceMs: SEARCH_DEBOUNCE_MS }
  );
  const [list = { mentions: [] }] = result.items;
  const { getSelection, getChecklistProps, buildRequestBody, clearSelection } =
    useRecordSelection();
  const selectedCount = Object.values(getSelection(list)).flat().length;

  function changeText(newText) {
    setText(newText);
    clearSelection();
  }

  const [confirmErasure, isErasing] = useCommand(async () => {
    const isConfirmed = await feedback.requestConfirmation({
      title: `Erase ${q}?`,
      message: `This changes ${formatCount(selectedCount, 'ticked item')}. It cannot be undone.`,
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const { mentionIds, possibleMentionIds } = buildRequestBody(list);
    await sendRequest((client) => eraseMentions(client, { q, mentionIds, possibleMentionIds }));
    changeText('');
    feedback.showMessage('Name erased');
    await sync.pullChanges();
  });

  function renderMentions() {
    if (!q) return <EmptyState {...INITIAL_STATE} />;
    if (list.mentions.length === 0) {
      return <QueryPlaceholder result={result} emptyState={EMPTY_STATE} />;
    }
    return (
      <MentionChecklists
        getChecklistProps={(field) => getChecklistProps(list, field)}
        hint={MENTION_ERASURE_HINT}
      />
    );
  }

  return (
    <Screen title="Erase a name">
      <Toolbar>
        <SearchField label="Name, phone or email" value={text} onChange={changeText} />
      </Toolbar>
      <ScrollContent>{renderMentions()}</ScrollContent>
      <ScreenFooter>
        <ActionButton
          label="Erase from ticked texts"
          variant="destructive"
          isBusy={isErasing}
          disabled={selectedCount === 0}
          onPress={confirmErasure}
        />
      </ScreenFooter>
    </Screen>
  );
}
