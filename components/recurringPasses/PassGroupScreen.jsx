import PassMenu from './PassMenu';
import RecurringPassCard from './RecurringPassCard';
import { buildGroupTemplate } from './passForm';
import { compareHolderNames, getLeadingPass, listCurrentPasses } from './passGroups';
import { describeValidity, formatPassCount, GROUP_BADGE } from './passText';
import { usePassGroup } from './useRecurringPasses';
import { useActionBatch } from '../../hooks/useActionBatch';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildDeletePassAction } from '../../offline/recurringPassActions';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import DeleteButton from '../common/DeleteButton';
import RecordHeading from '../common/RecordHeading';
import RecordList from '../common/RecordList';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import SectionTitle from '../common/SectionTitle';

export default function PassGroupScreen({ navigation, route }) {
  const { groupName } = route.params;
  const siteTime = useSiteTime();
  const submitActions = useActionBatch();
  const result = usePassGroup(groupName);
  const [group] = result.items;

  function deleteGroup() {
    navigation.goBack();
    return submitActions(group.passes.map(buildDeletePassAction));
  }

  function renderGroup() {
    const leadingPass = getLeadingPass(group, siteTime.today);
    const passes = listCurrentPasses(group, siteTime.today);
    const template = buildGroupTemplate(leadingPass);
    const header = (
      <>
        <RecordHeading
          title={group.name}
          subtitle={describeValidity(leadingPass, siteTime)}
          badge={GROUP_BADGE}
        />
        {passes.length > 0 && (
          <PassMenu
            passes={passes}
            onEdit={() => navigation.navigate('EditPassGroup', { passes })}
          />
        )}
        <SectionTitle title="People" />
      </>
    );
    return (
      <>
        <RecordList
          result={{ ...result, items: [...group.passes].sort(compareHolderNames) }}
          header={header}
          renderRecord={(pass) => <RecurringPassCard pass={pass} />}
        />
        <ScreenFooter>
          <ButtonRow>
            <ActionButton
              label="Add a person"
              variant="secondary"
              onPress={() => navigation.navigate('NewRecurringPass', { template })}
            />
            <ActionButton
              label="Check in or out"
              onPress={() => navigation.navigate('GroupChecklist', { groupName })}
            />
          </ButtonRow>
        </ScreenFooter>
      </>
    );
  }

  const deleteButton = group && (
    <DeleteButton
      recordName="group"
      confirmationMessage={`This deletes ${formatPassCount(group.passes.length)}. The visits made on them remain.`}
      onDelete={deleteGroup}
    />
  );

  return (
    <Screen title="Group passes" headerActions={deleteButton}>
      <RecordLoader result={result} recordName="group">
        {renderGroup}
      </RecordLoader>
    </Screen>
  );
}
