import { StyleSheet, View } from 'react-native';

import SiteFigure from './SiteFigure';
import SiteHeading from './SiteHeading';
import { SITE_FIGURES } from './siteFigures';
import { spacing } from '../../theme';
import Card from '../common/Card';

const { patrols: PATROL_FIGURE, ...COMPACT_FIGURES } = SITE_FIGURES;

export default function SiteStatusCard({ status, loadedAt }) {
  const figureProps = { status, loadedAt, showsLabel: true };
  return (
    <Card style={styles.card}>
      <SiteHeading status={status} />
      <View style={styles.figures}>
        {Object.entries(COMPACT_FIGURES).map(([key, figure]) => (
          <SiteFigure key={key} figure={figure} {...figureProps} />
        ))}
      </View>
      {status.recentPatrolStatuses.length > 0 && (
        <SiteFigure figure={PATROL_FIGURE} {...figureProps} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
});
