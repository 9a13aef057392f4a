import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconCircle from '../common/IconCircle';
import TouchTarget from '../common/TouchTarget';

const LARGE_FONT_SCALE = 1.25;

const TILES = [
  { label: 'Check in', icon: 'log-in-outline', tone: 'indigo', screen: 'Bookings' },
  { label: 'Walk-in', icon: 'person-add-outline', tone: 'violet', screen: 'WalkIn' },
  { label: 'Search', icon: 'search-outline', tone: 'amber', screen: 'Search' },
  { label: 'Patrol', icon: 'shield-checkmark-outline', tone: 'green', screen: 'Patrol' },
  { label: 'Incident', icon: 'warning-outline', tone: 'red', screen: 'NewIncident' },
  { label: 'Daily report', icon: 'document-text-outline', tone: 'indigo', screen: 'DailyReport' },
  { label: 'Reports', icon: 'bar-chart-outline', tone: 'violet', screen: 'Reports' },
  { label: 'Help', icon: 'play-circle-outline', tone: 'grey', screen: 'Help' },
];

export default function DeskTiles() {
  const navigation = useNavigation();
  const width = useWindowDimensions().fontScale > LARGE_FONT_SCALE ? '50%' : '25%';
  return (
    <Card style={styles.grid}>
      {TILES.map(({ label, icon, tone, screen }) => (
        <TouchTarget
          key={label}
          label={label}
          onPress={() => navigation.navigate(screen)}
          style={[styles.tile, { width }]}>
          <IconCircle icon={icon} tone={tone} />
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
        </TouchTarget>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: spacing.tiny },
  tile: { alignItems: 'center', justifyContent: 'flex-start', gap: 6 },
  label: { textAlign: 'center' },
});
