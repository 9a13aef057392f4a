import { useState } from 'react';

import { useNow } from '../../hooks/useSiteTime';
import { formatTime } from '../../utils/dates';
import {
  findSupportedTimezone,
  listTimezoneOptions,
  searchTimezoneOptions,
} from '../../utils/timezones';
import RecordCard from '../common/RecordCard';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import SearchField from '../common/SearchField';
import Toolbar from '../common/Toolbar';

export default function TimezonePickerScreen({ navigation }) {
  const [searchText, setSearchText] = useState('');
  const [options] = useState(listTimezoneOptions);
  const now = useNow();

  function renderOption(option) {
    const timezone = findSupportedTimezone(option);
    if (!timezone) return null;
    return (
      <RecordCard
        title={option.city}
        subtitle={option.description}
        figure={formatTime(now, timezone)}
        onPress={() => navigation.popTo('SiteForm', { timezone }, { merge: true })}
      />
    );
  }

  return (
    <Screen title="Timezone">
      <Toolbar>
        <SearchField
          label="City or country"
          value={searchText}
          onChange={setSearchText}
          autoFocus
        />
      </Toolbar>
      <RecordList
        result={{ items: searchTimezoneOptions(options, searchText) }}
        renderRecord={renderOption}
        emptyState={{
          title: 'No matching timezone',
          hint: 'Try the country, or a large city nearby.',
        }}
      />
    </Screen>
  );
}
