import { hasRole } from '@gatebook/domain/roles';

import { useSession } from '../../hooks/useSession';
import Screen from '../common/Screen';
import SectionedMenu from '../common/SectionedMenu';
import { useRecurringPasses } from '../recurringPasses/useRecurringPasses';
import { useReviewItemCount } from '../review/useReviewCounts';
import { usePatrolSchedules } from '../scheduledPatrols/useScheduledPatrols';
import { useSiteLogCounts } from '../siteLog/useSiteLog';
import { useCallableColleagues } from '../staff/useCallableColleagues';

const SECTIONS = [
  {
    title: 'Supervisor',
    role: 'supervisor',
    entries: [
      { screen: 'Settings', title: 'Settings', icon: 'settings-outline', tone: 'indigo' },
      { screen: 'ReviewList', title: 'Review list', icon: 'flag-outline', tone: 'amber' },
      { screen: 'TimeClockReview', title: 'Time clock', icon: 'timer-outline', tone: 'green' },
      { screen: 'CollectedFeeTotals', title: 'Takings', icon: 'cash-outline', tone: 'green' },
      { screen: 'Reports', title: 'Reports', icon: 'bar-chart-outline', tone: 'violet' },
      { screen: 'Watchlist', title: 'Watchlist', icon: 'hand-left-outline', tone: 'red' },
      { screen: 'Alerts', title: 'Alerts', icon: 'alert-circle-outline', tone: 'red' },
      { screen: 'Devices', title: 'Devices', icon: 'phone-portrait-outline', tone: 'indigo' },
      { screen: 'AuditLog', title: 'Audit log', icon: 'reader-outline', tone: 'grey' },
    ],
  },
  {
    title: 'Records',
    entries: [
      { screen: 'SiteLog', title: 'Site log', icon: 'reader-outline', tone: 'amber' },
      { screen: 'Visitors', title: 'Visitors', icon: 'people-outline', tone: 'violet' },
      {
        screen: 'RecurringPasses',
        title: 'Multi-day passes',
        icon: 'calendar-outline',
        tone: 'indigo',
      },
      { screen: 'Incidents', title: 'Incidents', icon: 'warning-outline', tone: 'red' },
      {
        screen: 'PatrolHistory',
        title: 'Patrol history',
        icon: 'shield-checkmark-outline',
        tone: 'green',
      },
      { screen: 'ScheduledPatrols', title: 'Rounds', icon: 'alarm-outline', tone: 'amber' },
      {
        screen: 'DailyReports',
        title: 'Daily reports',
        icon: 'document-text-outline',
        tone: 'indigo',
      },
      { screen: 'RollCalls', title: 'Roll calls', icon: 'megaphone-outline', tone: 'red' },
      {
        screen: 'Import',
        title: 'Import bookings',
        icon: 'document-attach-outline',
        tone: 'green',
      },
    ],
  },
  {
    title: 'You',
    entries: [
      { screen: 'Shifts', title: 'Your shifts', icon: 'time-outline', tone: 'indigo' },
      {
        screen: 'PendingChanges',
        title: 'Pending changes',
        icon: 'cloud-upload-outline',
        tone: 'amber',
      },
      { screen: 'Colleagues', title: 'Call a colleague', icon: 'call-outline', tone: 'green' },
      { screen: 'Account', title: 'Your account', icon: 'person-circle-outline', tone: 'violet' },
      { screen: 'Help', title: 'Help', icon: 'play-circle-outline', tone: 'grey' },
    ],
  },
];

export default function MoreScreen() {
  const { items: colleagues } = useCallableColleagues();
  const { user, site } = useSession();
  const hasSchedules = usePatrolSchedules().items.length > 0;
  const reviewItemCount = useReviewItemCount();
  const siteLogCount = useSiteLogCounts(user.id).totalCount;
  const { items: passes } = useRecurringPasses();
  const hiddenScreens = [
    colleagues.length === 0 && 'Colleagues',
    !site.guardsCollectFees && 'CollectedFeeTotals',
    !hasSchedules && 'ScheduledPatrols',
    passes.length === 0 && !hasRole(user, 'supervisor') && 'RecurringPasses',
  ].filter(Boolean);
  return (
    <Screen isTabRoot>
      <SectionedMenu
        sections={SECTIONS}
        countsByScreen={{ ReviewList: reviewItemCount, SiteLog: siteLogCount }}
        hiddenScreens={hiddenScreens}
      />
    </Screen>
  );
}
