import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { getAlertTypeLabel } from '../alerts/alertText';
import AppText from '../common/AppText';
import StatusBadge from '../common/StatusBadge';
import TouchTarget from '../common/TouchTarget';

/** The site's name. With an urgent alert, it has a badge and opens that alert. */
export default function SiteHeading({ status: { name, urgentAlert }, style }) {
  const navigation = useNavigation();
  const nameText = (
    <AppText variant="title" numberOfLines={2}>
      {name}
    </AppText>
  );
  if (!urgentAlert) return <View style={style}>{nameText}</View>;

  const alertLabel = getAlertTypeLabel(urgentAlert);
  return (
    <TouchTarget
      label={`${name}, Alert: ${alertLabel}`}
      onPress={() => navigation.navigate('AlertDetail', { alertId: urgentAlert.id })}
      style={[styles.heading, style]}>
      {nameText}
      <View style={styles.badge}>
        <StatusBadge label={alertLabel} tone="red" />
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.tiny },
  badge: { flexDirection: 'row' },
});
