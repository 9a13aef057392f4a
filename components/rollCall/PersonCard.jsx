import { StyleSheet, View } from 'react-native';

import CallButton from './CallButton';
import { PERSON_KIND_LABELS } from './rollCallLabels';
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
 * @param {boolean} [props.hasLeft] The person checked out or clocked out during the roll call.
 * @param {(personId: string) => void} [props.onToggle] When omitted, the card is read-only.
 */
export default function PersonCard({ person, hasLeft = false, onToggle }) {
  const { formatTime } = useSiteTime();
  const { id, kind, fullName, destination, phone, safeAt } = person;
  const subtitle = joinParts(PERSON_KIND_LABELS[kind], hasLeft ? 'No longer on site' : destination);
  const badge = safeAt
    ? { label: `Safe at ${formatTime(safeAt)}`, tone: 'green' }
    : { label: 'Missing', tone: 'red' };
  const details = (
    <View style={styles.details}>
      <AppText variant="title" numberOfLines={2}>
        {fullName}
      </AppText>
      <View style={styles.status}>
        <StatusBadge {...badge} />
        <AppText variant="secondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
    </View>
  );

  if (!onToggle)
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
        accessibilityHint={`${subtitle}. Checked means safe.`}
        aria-checked={Boolean(safeAt)}
        onPress={() => onToggle(id)}
        style={[styles.row, styles.checkbox]}>
        <Icon
          name={safeAt ? 'checkmark-circle' : 'ellipse-outline'}
          size={32}
          color={safeAt ? tones.green.foreground : colors.muted}
        />
        {details}
      </TouchTarget>
      {Boolean(phone) && !safeAt && <CallButton fullName={fullName} phone={phone} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // The padding is on the checkbox, so that the whole card is its touch target.
  markableCard: { gap: 0, paddingVertical: 0, paddingHorizontal: spacing.tiny },
  checkbox: { flex: 1, gap: spacing.gap, paddingVertical: 14, paddingLeft: spacing.gap },
  details: { flex: 1, gap: spacing.tiny },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});
