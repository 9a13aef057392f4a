import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import ColleagueClockRow from './ColleagueClockRow';
import { useSession } from '../../hooks/useSession';
import { colors, spacing } from '../../theme';
import AppText from '../common/AppText';
import Panel from '../common/Panel';
import TouchTarget from '../common/TouchTarget';
import CurrentPatrolRow from '../scheduledPatrols/CurrentPatrolRow';
import { usePatrolSchedules } from '../scheduledPatrols/useScheduledPatrols';
import SiteLogRow from '../siteLog/SiteLogRow';
import { useSiteLogCounts } from '../siteLog/useSiteLog';
import ShiftStatus from '../timeClock/ShiftStatus';
import { useColleagues } from '../timeClock/useColleagues';
import { useOnSiteVisits } from '../visits/useVisits';

export default function DeskSummary() {
  const navigation = useNavigation();
  const { itemCount } = useOnSiteVisits();
  const hasSchedules = usePatrolSchedules().items.length > 0;
  const hasColleagues = useColleagues().length > 0;
  const siteLogCounts = useSiteLogCounts(useSession().user.id);

  return (
    <Panel>
      <View style={styles.summary}>
        <TouchTarget
          label={itemCount === null ? 'Visitors on site' : `${itemCount} on site`}
          onPress={() => navigation.navigate('Visits', { screen: 'Active' })}>
          <AppText variant="heading" color={colors.primary}>
            {itemCount ?? '–'}
          </AppText>
          <AppText variant="secondary">on site</AppText>
        </TouchTarget>
        <View style={styles.divider} />
        <ShiftStatus />
      </View>
      {hasSchedules && <CurrentPatrolRow />}
      {siteLogCounts.totalCount > 0 && <SiteLogRow counts={siteLogCounts} />}
      {hasColleagues && <ColleagueClockRow />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.gutter,
    paddingVertical: 10,
  },
  divider: { width: 1, height: 44, backgroundColor: colors.divider },
});
