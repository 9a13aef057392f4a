import GroupChecklist from './GroupChecklist';
import { usePassGroup } from './useRecurringPasses';
import IconButton from '../common/IconButton';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';

export default function GroupChecklistScreen({ navigation, route }) {
  const { groupName } = route.params;
  return (
    <Screen
      title="Check in or out"
      headerActions={
        <IconButton
          icon="ellipsis-horizontal"
          label="Group passes"
          onPress={() => navigation.popTo('PassGroup', { groupName })}
        />
      }>
      <RecordLoader result={usePassGroup(groupName)} recordName="group">
        {(group) => <GroupChecklist group={group} />}
      </RecordLoader>
    </Screen>
  );
}
