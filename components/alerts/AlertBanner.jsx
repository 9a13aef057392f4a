import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AcknowledgeButton from './AcknowledgeButton';
import { getAlertContact, getAlertTitle, getAlertTypeLabel, summarizeAlert } from './alertText';
import { useAlertTimeFormatter } from '../../hooks/useAlerts';
import { useDialer } from '../../hooks/useDialer';
import { useInputDelay } from '../../hooks/useInputDelay';
import { useLastSession } from '../../hooks/useSession';
import { colors, spacing, tones } from '../../theme';
import { formatCount, joinParts } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import TouchTarget from '../common/TouchTarget';
import { navigationRef } from '../common/navigationRef';

const { background, foreground } = tones.red;

/**
 * @param {number} props.otherAlertCount
 * @param {() => void} [props.onSilence] Offered only on a locked device.
 */
export default function AlertBanner({ alert, otherAlertCount, onSilence }) {
  const insets = useSafeAreaInsets();
  const { site, isLocked } = useLastSession();
  const formatTime = useAlertTimeFormatter(alert);
  const callNumber = useDialer();
  const isInputDelayed = useInputDelay(alert.id);

  const { phone } = getAlertContact(alert);
  const title = `${isLocked ? getAlertTypeLabel(alert) : getAlertTitle(alert)}, ${alert.siteName}`;
  const summary = joinParts(
    !isLocked && summarizeAlert(alert, formatTime),
    otherAlertCount > 0 && formatCount(otherAlertCount, 'more alert')
  );

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  // The negative margin overlaps the top inset that the screen below still applies.
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    marginBottom: -insets.top,
  };
  const buttonProps = { isCompact: true, disabled: isInputDelayed, style: styles.button };

  return (
    <View style={[styles.frame, insetStyle]}>
      <Card role="alert" style={styles.card}>
        <TouchTarget
          label={joinParts(title, summary)}
          role={isLocked ? 'none' : 'button'}
          onPress={() =>
            site && !isLocked && navigationRef.navigate('AlertDetail', { alertId: alert.id })
          }
          style={styles.message}>
          <Icon name="alert-circle" size={28} color={foreground} />
          <View style={styles.text}>
            <AppText variant="button" color={foreground} numberOfLines={3}>
              {title}
            </AppText>
            {Boolean(summary) && (
              <AppText variant="secondary" color={foreground} numberOfLines={3}>
                {summary}
              </AppText>
            )}
          </View>
        </TouchTarget>
        {isLocked && onSilence && (
          <ActionButton label="Silence" variant="urgent" onPress={onSilence} {...buttonProps} />
        )}
        {!isLocked && (
          <View style={styles.buttons}>
            {Boolean(phone) && (
              <ActionButton
                label="Call"
                variant="urgentSecondary"
                onPress={() => callNumber(phone)}
                {...buttonProps}
              />
            )}
            <AcknowledgeButton alert={alert} {...buttonProps} />
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { zIndex: 1, backgroundColor: colors.page },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.small,
    marginTop: spacing.small,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    backgroundColor: background,
  },
  // The message takes the free width of a shared row. On their own row, the buttons fill it.
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    flexGrow: 100,
    flexBasis: 200,
  },
  text: { flex: 1 },
  buttons: { flexDirection: 'row', flexGrow: 1, gap: spacing.gap },
  button: { flexGrow: 1 },
});
