import { StyleSheet, View } from 'react-native';

import CallButton from './CallButton';
import { formatPersonDetails, getPersonBadge } from './rollCallLabels';
import { useSiteTime } from '../../hooks/useSiteTime';
import { colors, spacing, tones } from '../../theme';
import { joinParts } from '../../utils/text';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import StatusBadge from '../common/StatusBadge';
import TouchTarget from '../common/TouchTarget';

/**
 * @param {object} props.person
 * @param {string} [props.phone] Adds a call button while the person is not safe.
 * @param {boolean} [props.hasStatusBadge] For a result, which has no checkbox to show the status.
 * @param {(person: object) => void} [props.onPress] When omitted, the card is read-only.
 */
export default function PersonCard({ person, phone, hasStatusBadge = false, disabled, onPress }) {
  const { formatTime } = useSiteTime();
  const { fullName, safeAt, checkedOutAt } = person;
  const subtitle = formatPersonDetails(person);
  const badge = getPersonBadge(person, formatTime);
  const details = (
    <View style={styles.details}>
      <AppText variant="title" numberOfLines={2}>
        {fullName}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="secondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      )}
      {Boolean(hasStatusBadge || checkedOutAt) && (
        <View style={styles.row}>
          <StatusBadge {...badge} />
        </View>
      )}
    </View>
  );

  if (!onPress)
    return (
      <Card accessible style={styles.row}>
        {details}
      </Card>
    );
  return (
    <Card style={[styles.row, styles.markableCard]}>
      <TouchTarget
        role="checkbox"
        label={fullName}
        accessibilityHint={`${joinParts(subtitle, badge.label)}. Checked means safe.`}
        disabled={disabled}
        aria-checked={Boolean(safeAt)}
        onPress={() => onPress(person)}
        style={[styles.row, styles.checkbox]}>
        <Icon
          name={safeAt ? 'checkmark-circle' : 'ellipse-outline'}
          size={32}
          color={safeAt ? tones.green.foreground : colors.muted}
        />
        {details}
      </TouchTarget>
      <View style={styles.trailing}>
        {Boolean(safeAt) && (
          <AppText variant="caption" color={tones.green.foreground} style={styles.markTime}>
            {badge.label}
          </AppText>
        )}
        {Boolean(phone) && !safeAt && <CallButton fullName={fullName} phone={phone} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // The padding is on the checkbox, so that the whole card is its touch target.
  markableCard: { gap: 0, paddingVertical: 0, paddingHorizontal: spacing.tiny },
  checkbox: { flex: 1, gap: spacing.gap, paddingVertical: 14, paddingLeft: spacing.gap },
  details: { flex: 1, gap: spacing.tiny },
  // The width is fixed, so that a mark does not change the row's height and move the rows below.
  trailing: { width: 56, alignItems: 'center' },
  markTime: { textAlign: 'center' },
});
