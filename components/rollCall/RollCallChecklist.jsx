import { countRollCallPeople } from '@gatebook/domain/rollCalls';
import { normalizeSearchText } from '@gatebook/domain/search';
import { useMemo, useState } from 'react';

import PersonCard from './PersonCard';
import RollCallProgress from './RollCallProgress';
import { getSearchName, sortByName } from './personOrder';
import RecordList from '../common/RecordList';
import SearchField from '../common/SearchField';
import SegmentedControl from '../common/SegmentedControl';
import Toolbar from '../common/Toolbar';

const MIN_SEARCHABLE_COUNT = 10;

const NO_PEOPLE_STATE = {
  title: 'Nobody is on site',
  hint: 'Visitors who check in and staff who clock in appear here.',
};
const NO_MATCH_STATE = { title: 'No matching names', hint: 'Try another part of the name.' };
const ALL_SAFE_STATE = { title: 'Nobody is missing', hint: 'You can finish the roll call.' };

function getEmptyState(personCount, searchTerm) {
  if (personCount === 0) return NO_PEOPLE_STATE;
  return searchTerm ? NO_MATCH_STATE : ALL_SAFE_STATE;
}

function collectIds(people) {
  return new Set(people.map((person) => person.id));
}

/**
 * @param {object[]} props.people Everyone who has been on site during the roll call.
 * @param {object} props.onSiteResult The result of usePeopleOnSite.
 * @param {boolean} props.isTyping Hides the controls, so that matches fit above the keyboard.
 * @param {(personId: string) => void} props.onToggle
 */
export default function RollCallChecklist({ people, onSiteResult, isTyping, onToggle }) {
  const [searchText, setSearchText] = useState('');
  // The IDs that had `safeAt` when the `missing` scope was selected. A live filter would remove a
  // row on its mark, and a double tap would then mark the next person.
  const [hiddenIds, setHiddenIds] = useState(null);
  const sortedPeople = useMemo(() => sortByName(people), [people]);
  const onSiteIds = useMemo(() => collectIds(onSiteResult.items), [onSiteResult.items]);
  const counts = countRollCallPeople(people);
  const isListComplete = onSiteResult.itemCount !== null;
  const searchTerm = normalizeSearchText(searchText);
  const items = sortedPeople.filter(
    (person) => !hiddenIds?.has(person.id) && getSearchName(person).includes(searchTerm)
  );

  function selectScope(scope) {
    setHiddenIds(scope === 'missing' ? collectIds(people.filter((person) => person.safeAt)) : null);
  }

  return (
    <>
      <Toolbar>
        {!isTyping && (
          <>
            <RollCallProgress counts={counts} />
            <SegmentedControl
              options={{
                all: 'Everyone',
                missing: isListComplete
                  ? `Missing (${counts.personCount - counts.safeCount})`
                  : 'Missing',
              }}
              value={hiddenIds ? 'missing' : 'all'}
              onChange={selectScope}
            />
          </>
        )}
        {people.length >= MIN_SEARCHABLE_COUNT && (
          <SearchField label="Find a name" value={searchText} onChange={setSearchText} />
        )}
      </Toolbar>
      <RecordList
        result={{ ...onSiteResult, items }}
        emptyState={getEmptyState(people.length, searchTerm)}
        renderRecord={(person) => (
          <PersonCard person={person} hasLeft={!onSiteIds.has(person.id)} onToggle={onToggle} />
        )}
      />
    </>
  );
}
