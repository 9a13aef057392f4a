import { hasRole, isSiteMember } from '@gatebook/domain/roles';
import { SectionList } from 'react-native';
import { useStore } from 'zustand';

import PendingActionCard from './PendingActionCard';
import UnreadableEntryCard from './UnreadableEntryCard';
import { useServices, useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useOfflineState } from '../../hooks/useOfflineState';
import { useSession } from '../../hooks/useSession';
import { selectWaitReasons } from '../../offline/outbox/waitReasons';
import ActionButton from '../common/ActionButton';
import EmptyState from '../common/EmptyState';
import IconButton from '../common/IconButton';
import ListCell from '../common/ListCell';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import SectionTitle from '../common/SectionTitle';
import { contentStyles } from '../common/contentStyles';
import { useRefreshControl } from '../common/useRefreshControl';

const SECTION_TITLES = { rejected: 'Not sent', pending: 'Waiting to send' };

function buildSections(actions, unreadableEntries) {
  const unreadableSection = {
    key: 'unreadable',
    title: 'Cannot be read',
    data: unreadableEntries,
    renderItem: ({ item }) => <UnreadableEntryCard entry={item} />,
  };
  const actionSections = Object.entries(SECTION_TITLES).map(([status, title]) => ({
    key: status,
    title,
    data: actions.filter((action) => action.status === status),
  }));
  return [unreadableSection, ...actionSections].filter((section) => section.data.length > 0);
}

export default function PendingChangesScreen() {
  const { queue, outbox, sync } = useStores();
  const { sharing } = useServices();
  const { user } = useSession();
  const actions = useOfflineState((state) => state.actions);
  const unreadableEntries = useStore(queue, (state) => state.unreadableEntries);
  const waitReasons = selectWaitReasons(actions, outbox.canSendAction);
  const hasSendableAction = actions.some((action) => waitReasons.get(action)?.cause === 'queue');
  const shareableActions = hasRole(user, 'supervisor')
    ? actions.filter((action) => isSiteMember(user, action.siteId))
    : [];

  const [sendPendingActions, isSending] = useCommand(sync.syncWithServer);
  const [shareActions] = useCommand(() =>
    sharing.shareTextFile({
      fileName: 'gatebook-pending-changes.json',
      mimeType: 'application/json',
      text: JSON.stringify(shareableActions, null, 2),
    })
  );

  return (
    <Screen
      title="Pending changes"
      headerActions={
        shareableActions.length > 0 && (
          <IconButton icon="share-outline" label="Share as a file" onPress={shareActions} />
        )
      }>
      <SectionList
        sections={buildSections(actions, unreadableEntries)}
        renderSectionHeader={({ section }) => <SectionTitle title={section.title} />}
        renderItem={({ item }) => (
          <PendingActionCard action={item} waitReason={waitReasons.get(item)} />
        )}
        ListEmptyComponent={
          <EmptyState
            title="Everything is sent"
            hint="Changes made without a connection wait here."
          />
        }
        windowSize={5}
        CellRendererComponent={ListCell}
        contentContainerStyle={[contentStyles.column, contentStyles.list]}
        stickySectionHeadersEnabled={false}
        refreshControl={useRefreshControl(sync.syncWithServer)}
      />
      {hasSendableAction && (
        <ScreenFooter>
          <ActionButton label="Send now" isBusy={isSending} onPress={sendPendingActions} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
