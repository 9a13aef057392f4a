import { StyleSheet, View } from 'react-native';

import DeskSummary from './DeskSummary';
import DeskTiles from './DeskTiles';
import DraftReminders from './DraftReminders';
import ExpectedToday from './ExpectedToday';
import Greeting from './Greeting';
import LatestArrivals from './LatestArrivals';
import { useStores } from '../../contexts/storesContext';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import { useIsTablet } from '../common/useIsTablet';
import ReplacedReportReminders from '../dailyReports/ReplacedReportReminders';
import RollCallReminder from '../rollCall/RollCallReminder';
import ReminderPermissionCard from '../scheduledPatrols/ReminderPermissionCard';
import { useNeedsReminders } from '../scheduledPatrols/useNeedsReminders';
import SetupChecklist from '../sites/SetupChecklist';
import { useWatchlistIndex } from '../watchlist/useWatchlistIndex';

export default function VisitorDeskScreen() {
  const { sync } = useStores();
  const { user } = useSession();
  const isTablet = useIsTablet();
  const needsReminders = useNeedsReminders();
  const columnStyle = [styles.column, isTablet && styles.tabletColumn];
  // Builds the index before the first check-in needs it.
  useWatchlistIndex();

  return (
    <Screen isTabRoot>
      <ScrollContent isFullWidth onRefresh={sync.syncWithServer}>
        <View style={isTablet ? styles.tabletLayout : styles.phoneLayout}>
          <View style={columnStyle}>
            <Greeting />
            <RollCallReminder />
            {user.isOrganisationAdmin && <SetupChecklist />}
            <DeskSummary />
            {needsReminders && <ReminderPermissionCard />}
            <DraftReminders />
            <ReplacedReportReminders />
            <DeskTiles />
            {isTablet && <LatestArrivals />}
          </View>
          <View style={columnStyle}>
            <ExpectedToday />
          </View>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  phoneLayout: { gap: spacing.gap },
  tabletLayout: { flexDirection: 'row', gap: spacing.section },
  column: { gap: spacing.gap },
  tabletColumn: { flex: 1 },
});
