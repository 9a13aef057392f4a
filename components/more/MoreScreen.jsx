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
      { screen: 'ReviewList', title: 'Review list', icon: 'flag-outline', tone: 'amber' },
      { screen: 'Alerts', title: 'Alerts', icon: 'alert-circle-outline', tone: 'red' },
      { screen: 'TimeClockReview', title: 'Time clock', icon: 'timer-outline', tone: 'green' },
      { screen: 'CollectedFeeTotals', title: 'Takings', icon: 'cash-outline', tone: 'green' },
      { screen: 'Reports', title: 'Reports', icon: 'bar-chart-outline', tone: 'violet' },
      { screen: 'AuditLog', title: 'Audit log', icon: 'reader-outline', tone: 'grey' },
      { screen: 'Devices', title: 'Devices', icon: 'phone-portrait-outline', tone: 'indigo' },
      { screen: 'Settings', title: 'Settings', icon: 'settings-outline', tone: 'indigo' },
    ],
  },
  {
    title: 'Guard duty',
    entries: [
      { screen: 'SiteLog', title: 'Site log', icon: 'reader-outline', tone: 'amber' },
      { screen: 'Incidents', title: 'Incidents', icon: 'warning-outline', tone: 'red' },
      { screen: 'ScheduledPatrols', title: 'Rounds', icon: 'alarm-outline', tone: 'amber' },
      {
        screen: 'PatrolHistory',
        title: 'Patrol history',
        icon: 'shield-checkmark-outline',
        tone: 'green',
      },
      {
        screen: 'DailyReports',
        title: 'Daily reports',
        icon: 'document-text-outline',
        tone: 'indigo',
      },
      { screen: 'RollCalls', title: 'Roll calls', icon: 'megaphone-outline', tone: 'red' },
      { screen: 'Colleagues', title: 'Call a colleague', icon: 'call-outline', tone: 'green' },
    ],
  },
  {
    title: 'Visitor desk',
    entries: [
      { screen: 'Visitors', title: 'Visitors', icon: 'people-outline', tone: 'violet' },
      {
        screen: 'RecurringPasses',
        title: 'Multi-day passes',
        icon: 'calendar-outline',
        tone: 'indigo',
      },
      {
        screen: 'Import',
        title: 'Import bookings',
        icon: 'document-attach-outline',
        tone: 'green',
      },
      { screen: 'Watchlist', title: 'Watchlist', icon: 'hand-left-outline', tone: 'red' },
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
    !hasRole(user, 'supervisor') && 'Watchlist',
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
