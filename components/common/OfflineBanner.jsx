import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import AppText from './AppText';
import Icon from './Icon';
import TouchTarget from './TouchTarget';
import { useStores } from '../../contexts/storesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOfflineState } from '../../hooks/useOfflineState';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { useLastUpdatedAt } from '../../hooks/useWorkingSet';
import { spacing, tones } from '../../theme';
import { formatCount, joinParts } from '../../utils/text';

/** Renders while the server is unreachable or an action is stuck. It opens PendingChanges. */
export default function OfflineBanner() {
  const navigation = useNavigation();
  const route = useRoute();
  const { queue, outbox } = useStores();
  const { user, site } = useSession();
  const { formatTimestamp } = useSiteTime();
  const isOnline = useIsOnline();
  const actions = useOfflineState((state) => state.actions);
  const unreadableCount = useStore(queue, (state) => state.unreadableEntries.length);
  const lastUpdatedAt = useLastUpdatedAt();

  const hasFailure =
    unreadableCount > 0 ||
    actions.some((action) => action.attempts > 0 || !outbox.canSendAction(action));
  // A locked device cannot open PendingChanges.
  if (!user || (isOnline && !hasFailure)) return null;

  const rejectedCount = actions.filter((action) => action.status === 'rejected').length;
  const pendingCount = actions.length - rejectedCount;
  const notSentCount = rejectedCount + unreadableCount;
  const text = joinParts(
    !isOnline && 'Offline',
    notSentCount > 0 && `${formatCount(notSentCount, 'change')} not sent`,
    pendingCount > 0 && `${formatCount(pendingCount, 'change')} waiting to send`,
    !isOnline && lastUpdatedAt && `last updated ${formatTimestamp(lastUpdatedAt)}`,
    !isOnline && site && !lastUpdatedAt && "this site's records are not loaded"
  );
  const { background, foreground } = notSentCount > 0 ? tones.red : tones.amber;
  const opensPendingChanges = route.name !== 'PendingChanges';

  return (
    <TouchTarget
      label={text}
      accessibilityHint={opensPendingChanges ? 'Opens pending changes' : undefined}
      onPress={() => navigation.navigate('PendingChanges')}
      style={[styles.banner, { backgroundColor: background }]}>
      <Icon
        name={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
        size={20}
        color={foreground}
      />
      <AppText variant="label" color={foreground} style={styles.text}>
        {text}
      </AppText>
      {opensPendingChanges && <Icon name="chevron-forward" size={18} color={foreground} />}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.tiny,
    marginBottom: spacing.tiny,
  },
  text: { flex: 1 },
});
