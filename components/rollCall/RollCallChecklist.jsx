import { matchesSearchWords, splitSearchWords } from '@gatebook/domain/search';
import { useMemo, useState } from 'react';

import PersonCard from './PersonCard';
import RollCallProgress from './RollCallProgress';
import { createSearchNameCache, sortByName } from './personOrder';
import { NO_PEOPLE_STATE } from './rollCallLabels';
import { usePhonesById } from './useEvacuations';
import { useBannerInputDelay } from '../alerts/useInterruptingAlerts';
import RecordList from '../common/RecordList';
import SearchField from '../common/SearchField';
import SegmentedControl from '../common/SegmentedControl';
import Toolbar from '../common/Toolbar';
import { useIsTablet } from '../common/useIsTablet';

const MIN_SEARCHABLE_COUNT = 10;

const NO_MATCH_STATE = {
  title: 'No matching names',
  hint: 'Try another part of the name, or add the person with the button at the top.',
};
const EMPTY_STATES_BY_SCOPE = {
  missing: { title: 'Nobody is missing', hint: 'You can finish the roll call.' },
  safe: { title: 'Nobody is marked safe yet', hint: 'Under Missing, tap each person you see.' },
};

function getEmptyState(personCount, isSearching, scope) {
  if (personCount === 0) return NO_PEOPLE_STATE;
  return isSearching ? NO_MATCH_STATE : EMPTY_STATES_BY_SCOPE[scope];
}

function buildSelection(scope, people) {
  return { scope, safeAtById: new Map(people.map(({ id, safeAt }) => [id, safeAt])) };
}

/**
 * A row that is marked stays under Missing until a scope is selected again. Removing it at once
 * would move the next person under the user's finger.
 */
function isInSelection({ id, safeAt }, { scope, safeAtById }) {
  return scope === 'safe' ? Boolean(safeAt) : !safeAt || safeAt !== safeAtById.get(id);
}

/**
 * @param {object} props.evacuation The result of useEvacuationResult.
 * @param {object} props.onSiteResult The result of usePeopleOnSite.
 * @param {boolean} props.isTyping Hides the controls, so that matches fit above the keyboard.
 * @param {(person: object) => void} props.onPressPerson
 */
export default function RollCallChecklist({ evacuation, onSiteResult, isTyping, onPressPerson }) {
  const { people, personCount, safeCount } = evacuation;
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState(() => buildSelection('missing', people));
  const isTablet = useIsTablet();
  const phonesById = usePhonesById();
  const isInputDelayed = useBannerInputDelay();
  const [getSearchName] = useState(createSearchNameCache);
  const sortedPeople = useMemo(() => sortByName(people, getSearchName), [people, getSearchName]);
  const isListComplete = onSiteResult.itemCount !== null;
  const searchWords = splitSearchWords(searchText);
  const isSearching = searchWords.length > 0;
  // A search covers both scopes, so that it shows everyone who has the same name.
  const items = sortedPeople.filter((person) =>
    isSearching
      ? matchesSearchWords(getSearchName(person), searchWords)
      : isInSelection(person, selection)
  );

  function selectScope(scope) {
    setSearchText('');
    setSelection(buildSelection(scope, people));
  }

  return (
    <>
      <Toolbar isFullWidth={isTablet}>
        {!isTyping && (
          <>
            <RollCallProgress evacuation={evacuation} />
            <SegmentedControl
              options={{
                missing: isListComplete ? `Missing (${personCount - safeCount})` : 'Missing',
                safe: `Safe (${safeCount})`,
              }}
              value={selection.scope}
              onChange={selectScope}
            />
          </>
        )}
        {personCount >= MIN_SEARCHABLE_COUNT && (
          <SearchField label="Find a name" value={searchText} onChange={setSearchText} />
        )}
      </Toolbar>
      <RecordList
        result={{ ...onSiteResult, items }}
        hasTwoColumns={isTablet}
        emptyState={getEmptyState(personCount, isSearching, selection.scope)}
        renderRecord={(person) => (
          <PersonCard
            person={person}
            phone={phonesById.get(person.id)}
            disabled={isInputDelayed}
            onPress={onPressPerson}
          />
        )}
      />
    </>
  );
}
