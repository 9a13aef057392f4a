import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import PatrolStatusIcons from './PatrolStatusIcons';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import StatusBadge from '../common/StatusBadge';
import TouchTarget from '../common/TouchTarget';

/**
 * Opens the figure's records at that site.
 *
 * @param {object} props.figure One of SITE_FIGURES.
 * @param {import('../../api/schema').SiteStatus} props.status
 * @param {string} props.loadedAt
 * @param {boolean} [props.showsLabel]
 */
export default function SiteFigure({ figure, status, loadedAt, showsLabel = false, style }) {
  const navigation = useNavigation();
  const { label, getValue, screen, siteParameter = 'viewedSiteId' } = figure;
  const { text, badge, patrolStatuses } = getValue(status, loadedAt);
  const valueText = [badge?.label, text].filter(Boolean).join(' ');

  return (
    <TouchTarget
      label={`${status.name}, ${label}: ${valueText}`}
      onPress={() => navigation.navigate(screen, { [siteParameter]: status.id })}
      style={[styles.figure, style]}>
      {showsLabel && <AppText variant="caption">{label}</AppText>}
      <View style={styles.value}>
        {patrolStatuses && <PatrolStatusIcons statuses={patrolStatuses} />}
        {badge && <StatusBadge {...badge} />}
        {Boolean(text) && <AppText variant={figure.textVariant}>{text}</AppText>}
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  figure: { gap: spacing.tiny },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.small,
    rowGap: spacing.tiny,
    minHeight: 24,
  },
});
