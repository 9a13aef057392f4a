import RecurringPassCard from './RecurringPassCard';
import { getLeadingPass } from './passGroups';
import { describeValidity, getPassBadge, GROUP_BADGE } from './passText';
import { useRecurringPassListQuery, usePassGroups } from './useRecurringPasses';
import { useQuery } from '../../hooks/useQuery';
import { useSiteTime } from '../../hooks/useSiteTime';
import { joinParts } from '../../utils/text';
import CreateFooter from '../common/CreateFooter';
import IconButton from '../common/IconButton';
import RecordCard from '../common/RecordCard';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import ImportButton from '../imports/ImportButton';

const EMPTY_STATE = {
  title: 'No multi-day passes',
  hint: 'One pass lets a contractor in on many days. Passes with the same group name are checked in together.',
};

export default function RecurringPassesScreen({ navigation }) {
  const siteTime = useSiteTime();
  const result = useQuery(useRecurringPassListQuery());
  const { items: groups } = usePassGroups();
  // A group's row takes the position of its first pass.
  const groupsByPassId = new Map(groups.map((group) => [group.passes[0].id, group]));
  const items = result.items.filter((pass) => !pass.groupName || groupsByPassId.has(pass.id));

  function renderGroup(group) {
    const pass = getLeadingPass(group, siteTime.today);
    return (
      <RecordCard
        title={group.name}
        subtitle={joinParts(`Host: ${pass.hostName}`, describeValidity(pass, siteTime))}
        badges={[GROUP_BADGE, getPassBadge(pass, siteTime.today)]}
        figure={String(group.passes.length)}
        figureCaption={group.passes.length === 1 ? 'pass' : 'passes'}
        onPress={() => navigation.navigate('PassGroup', { groupName: group.name })}
      />
    );
  }

  return (
    <Screen
      title="Multi-day passes"
      headerActions={
        <>
          <ImportButton kindName="passes" />
          <IconButton
            icon="search-outline"
            label="Search"
            onPress={() => navigation.navigate('Search')}
          />
        </>
      }>
      <RecordList
        result={{ ...result, items }}
        emptyState={EMPTY_STATE}
        isRecordSelected={(pass, { groupName }) =>
          Boolean(groupName) && pass.groupName === groupName
        }
        renderRecord={(pass) =>
          pass.groupName ? (
            renderGroup(groupsByPassId.get(pass.id))
          ) : (
            <RecurringPassCard pass={pass} />
          )
        }
      />
      <CreateFooter label="New pass" onPress={() => navigation.navigate('NewRecurringPass')} />
    </Screen>
  );
}
