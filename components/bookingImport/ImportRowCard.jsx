import { StyleSheet, View } from 'react-native';

import { useSiteTime } from '../../hooks/useSiteTime';
import { colors, spacing, tones } from '../../theme';
import { formatFullTimestamp } from '../../utils/dates';
import { formatVehicle } from '../../utils/labels';
import { joinParts } from '../../utils/text';
import AppText from '../common/AppText';
import Card from '../common/Card';
import StatusBadge from '../common/StatusBadge';

const STATUS_BADGES = {
  new: { label: 'New', tone: 'indigo' },
  duplicate: { label: 'Duplicate', tone: 'grey' },
  invalid: { label: 'Problem', tone: 'red' },
};
const SAVED_BADGE = { label: 'Booked', tone: 'green' };

/** @param {import('../../api/schema').BookingImportRow} props.row */
export default function ImportRowCard({ row: { line, status, message, booking }, isSaved }) {
  const { timezone } = useSiteTime();
  const badge = status === 'new' && isSaved ? SAVED_BADGE : STATUS_BADGES[status];

  return (
    <Card accessible style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="title">{booking?.visitor.fullName ?? `Line ${line}`}</AppText>
        <StatusBadge {...badge} />
      </View>
      {booking && (
        <>
          <AppText variant="label" color={colors.primary}>
            {formatFullTimestamp(booking.scheduledAt, timezone)}
          </AppText>
          <AppText variant="secondary">
            {joinParts(`Host: ${booking.hostName}`, booking.purpose, booking.destination)}
          </AppText>
          <AppText variant="caption">
            {joinParts(
              `Line ${line}`,
              booking.bookingCode && `Code ${booking.bookingCode}`,
              booking.visitor.company,
              booking.visitor.phone,
              booking.visitor.email,
              formatVehicle(booking.vehicle)
            )}
          </AppText>
        </>
      )}
      {message && (
        <AppText variant="label" color={tones[status === 'new' ? 'amber' : badge.tone].foreground}>
          {message}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
});
