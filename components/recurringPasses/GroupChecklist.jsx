import { useState } from 'react';
import { SectionList } from 'react-native';

import RecurringPassCard from './RecurringPassCard';
import { classifyMembers, getLeadingPass } from './passGroups';
import { formatPersonCount } from './passText';
import { useGroupCheckIn } from './useGroupCheckIn';
import { useGroupCheckOut } from './useGroupCheckOut';
import { useOnSiteVisitsByVisitorId } from './useRecurringPasses';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useInputDelay } from '../../hooks/useInputDelay';
import { useSiteTime } from '../../hooks/useSiteTime';
import { joinParts } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import CheckboxRow from '../common/CheckboxRow';
import ListCell from '../common/ListCell';
import Panel from '../common/Panel';
import RecordHeading from '../common/RecordHeading';
import ScreenFooter from '../common/ScreenFooter';
import SectionTitle from '../common/SectionTitle';
import { contentStyles } from '../common/contentStyles';
import { useRefreshControl } from '../common/useRefreshControl';
import GateNote from '../visits/GateNote';
import WatchlistDecisionDialog from '../watchlist/WatchlistDecisionDialog';
import { useWatchlistScreening } from '../watchlist/useWatchlistScreening';

const EMPTY_SELECTION = { sectionKey: null, passIds: [] };
const SECTION_TITLES = {
  expected: 'To come in',
  onSite: 'On site',
  invalid: 'No valid pass today',
};
const COMMAND_LABELS = { expected: 'Check in', onSite: 'Check out' };

/** The selection is within one section, so that the main action is a check-in or a check-out. */
export default function GroupChecklist({ group }) {
  const { sync } = useStores();
  const { today, formatTimestamp } = useSiteTime();
  const onSiteVisits = useOnSiteVisitsByVisitorId();
  const screening = useWatchlistScreening();
  // Dialogs follow each other, so a double tap could otherwise decide for the next person.
  const isDialogDelayed = useInputDelay(screening.decisionRequest);
  const checkInHolders = useGroupCheckIn(screening);
  const checkOutHolders = useGroupCheckOut();
  const [{ sectionKey, passIds }, setSelection] = useState(EMPTY_SELECTION);

  const { hostName, destination, gateNote } = getLeadingPass(group, today);
  const members = classifyMembers(group, onSiteVisits, today);
  const sections = Object.keys(SECTION_TITLES).map((key) => ({ key, data: members[key] }));
  // Someone whom another gate checks in or out leaves the section, and with it the selection.
  const selectedPasses = members[sectionKey]?.filter(({ id }) => passIds.includes(id)) ?? [];

  const [submitSelection, isSubmitting] = useCommand(async () => {
    if (sectionKey === 'expected') await checkInHolders(selectedPasses);
    else await checkOutHolders(selectedPasses);
    setSelection(EMPTY_SELECTION);
  });

  function selectPasses(section, passes) {
    setSelection({ sectionKey: section.key, passIds: passes.map(({ id }) => id) });
  }

  function describeMember({ visitor, visitorId, vehicle, gateNote: ownNote }) {
    const visit = onSiteVisits.get(visitorId);
    if (visit)
      return joinParts(`In since ${formatTimestamp(visit.checkInAt)}`, visit.vehicle?.plate);
    return joinParts(visitor.company, vehicle?.plate, ownNote !== gateNote && ownNote);
  }

  function renderMember({ item: pass, section }) {
    if (section.key === 'invalid') return <RecurringPassCard pass={pass} />;
    const otherPasses = selectedPasses.filter(
      (other) => other !== pass && section.key === sectionKey
    );
    return (
      <Panel>
        <CheckboxRow
          label={pass.visitor.fullName}
          hint={describeMember(pass)}
          isChecked={selectedPasses.includes(pass)}
          onChange={(isChecked) =>
            selectPasses(section, isChecked ? [...otherPasses, pass] : otherPasses)
          }
        />
      </Panel>
    );
  }

  function renderSectionTitle({ section }) {
    const isAllSelected =
      section.key === sectionKey && selectedPasses.length === section.data.length;
    const action = section.key !== 'invalid' && {
      label: isAllSelected ? 'Untick all' : `Tick all ${section.data.length}`,
      onPress: () => selectPasses(section, isAllSelected ? [] : section.data),
    };
    return <SectionTitle title={SECTION_TITLES[section.key]} action={action} />;
  }

  const header = (
    <>
      <RecordHeading title={group.name} subtitle={joinParts(`Host: ${hostName}`, destination)} />
      <GateNote text={gateNote} />
    </>
  );

  return (
    <>
      <SectionList
        sections={sections.filter(({ data }) => data.length > 0)}
        renderItem={renderMember}
        renderSectionHeader={renderSectionTitle}
        stickySectionHeadersEnabled={false}
        initialNumToRender={20}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={contentStyles.listHeader}
        windowSize={5}
        CellRendererComponent={ListCell}
        contentContainerStyle={[contentStyles.column, contentStyles.list]}
        refreshControl={useRefreshControl(sync.syncWithServer)}
      />
      <ScreenFooter>
        <ActionButton
          label={
            selectedPasses.length > 0
              ? `${COMMAND_LABELS[sectionKey]} ${formatPersonCount(selectedPasses.length)}`
              : 'Tick who is at the gate'
          }
          isBusy={isSubmitting}
          disabled={selectedPasses.length === 0}
          onPress={submitSelection}
        />
      </ScreenFooter>
      {screening.decisionRequest && !isDialogDelayed && (
        <WatchlistDecisionDialog request={screening.decisionRequest} entries={screening.entries} />
      )}
    </>
  );
}
