import { useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { navigationRef } from './navigationRef';
import { useIsTablet } from './useIsTablet';
import { useStores } from '../../contexts/storesContext';
import { radii, sizes, spacing, tones } from '../../theme';

const MESSAGE_DURATION_MS = 3000;
const WARNING_DURATION_MS = 8000;

const SCREENS_WITH_EMERGENCY_BUTTON = [
  'Main',
  'PatrolScanner',
  'PatrolSessionDetail',
  'SwitchUser',
];

const WARNING_THEME = {
  colors: { inverseSurface: tones.amber.background, inverseOnSurface: tones.amber.foreground },
};

function subscribeToNavigation(listener) {
  return navigationRef.addListener('state', listener);
}

/** The name of the route that fills the window, which is the list while its pane is open. */
function getScreenName() {
  if (!navigationRef.isReady()) return undefined;
  return navigationRef.getRootState().routes.findLast((route) => !route.isInPane).name;
}

function isInnerScreenOpen() {
  return navigationRef.isReady() && navigationRef.getRootState().index > 0;
}

/**
 * Renders the feedback store's `message` over the header, so that it overlaps neither the content
 * nor the keyboard. If the header has the Emergency button, it is rendered above the tab bar or
 * footer instead. It ignores pointer events.
 */
export default function AppSnackbar() {
  const { feedback } = useStores();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const message = useStore(feedback, (state) => state.message);
  const hasBackButton = useSyncExternalStore(subscribeToNavigation, isInnerScreenOpen);
  const screenName = useSyncExternalStore(subscribeToNavigation, getScreenName);
  const isAtBottom = SCREENS_WITH_EMERGENCY_BUTTON.includes(screenName);

  // The Snackbar is a live region, which iOS does not support.
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message.text);
  }, [message]);

  if (!message) return null;

  return (
    <View
      testID="snackbar-layer"
      pointerEvents="none"
      style={[
        StyleSheet.absoluteFill,
        { top: insets.top },
        isAtBottom ? styles.atBottom : hasBackButton && !isTablet && styles.besideBackButton,
      ]}>
      <Snackbar
        key={message.text}
        visible
        pointerEvents="none"
        duration={message.isWarning ? WARNING_DURATION_MS : MESSAGE_DURATION_MS}
        theme={message.isWarning ? WARNING_THEME : undefined}
        onDismiss={feedback.dismissMessage}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}>
        {message.text}
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  atBottom: { bottom: sizes.tabBar, justifyContent: 'flex-end' },
  besideBackButton: { left: sizes.touchTarget - spacing.gutter },
  wrapper: { position: 'relative', alignSelf: 'center', maxWidth: sizes.maxContentWidth },
  snackbar: {
    marginHorizontal: spacing.gutter,
    borderRadius: radii.control,
    pointerEvents: 'none',
  },
});
