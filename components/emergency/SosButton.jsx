import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing, Pressable, StyleSheet } from 'react-native';

import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { colors, radii, spacing, tones } from '../../theme';
import AppText from '../common/AppText';

const HOLD_DURATION_MS = 2000;
// A custom action, because `activate` would raise an SOS on a screen reader's ordinary double tap.
const ACCESSIBILITY_ACTIONS = [{ name: 'raiseSos', label: 'Send SOS' }];
// A finger that drifts this far beyond the button still holds it.
const PRESS_RETENTION_OFFSET = 80;

export default function SosButton() {
  const [raiseSos] = useCommand(useStores().raiseSos);
  const [progress] = useState(() => new Animated.Value(0));
  const [isHeld, setIsHeld] = useState(false);
  const handleHoldEnd = useEffectEvent(raiseSos);

  // Not `onLongPress`, which Pressable cancels once the finger has moved 10 points.
  useEffect(() => {
    if (!isHeld) return undefined;
    const timer = setTimeout(() => handleHoldEnd(), HOLD_DURATION_MS);
    Animated.timing(progress, {
      toValue: 1,
      duration: HOLD_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
    return () => {
      clearTimeout(timer);
      progress.setValue(0);
    };
  }, [isHeld, progress]);

  return (
    <Pressable
      role="button"
      aria-label="Hold for SOS"
      accessibilityHint="Hold for 2 seconds, or use the Send SOS action"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => raiseSos()}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.progress, { transform: [{ scaleX: progress }] }]}
      />
      <AppText variant="figure" color={colors.onPrimary} selectable={false}>
        {isHeld ? 'Keep holding' : 'Hold for SOS'}
      </AppText>
      <AppText variant="secondary" color={colors.onPrimary} selectable={false} style={styles.hint}>
        2 seconds. This device stays silent.
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 96,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gap,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: tones.red.foreground,
  },
  progress: { transformOrigin: 'left', backgroundColor: colors.backdrop },
  hint: { textAlign: 'center' },
});
