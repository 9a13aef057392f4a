import { MIN_SEARCH_LENGTH } from '@gatebook/domain/limits';
import { useState } from 'react';

import SearchResults from './SearchResults';
import { getVisitSearchText, visitCollection } from '../../caching/visitQueries';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePrecomputation } from '../../hooks/usePrecomputation';
import EmptyState from '../common/EmptyState';
import Notice from '../common/Notice';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import SearchField from '../common/SearchField';
import Toolbar from '../common/Toolbar';

export default function SearchScreen() {
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const searchText = text.trim();
  usePrecomputation(visitCollection, getVisitSearchText);

  return (
    <Screen title="Search">
      <Toolbar>
        <SearchField
          label="Name, booking code or plate"
          value={text}
          onChange={setText}
          autoFocus
        />
        {!isOnline && <Notice tone="grey" text="Searching only the visits saved on this device" />}
      </Toolbar>
      {searchText.length >= MIN_SEARCH_LENGTH ? (
        <SearchResults searchText={searchText} />
      ) : (
        <ScrollContent>
          <EmptyState
            title="Find a visitor"
            hint={`Type at least ${MIN_SEARCH_LENGTH} characters.`}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
