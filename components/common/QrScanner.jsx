import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import EmptyState from './EmptyState';
import IconButton from './IconButton';
import PermissionGate from './PermissionGate';
import ScrollContent from './ScrollContent';
import { contentStyles } from './contentStyles';
import { useServices } from '../../contexts/storesContext';
import { colors, radii, spacing, tones } from '../../theme';

// `onScan` is called again for the same value only after this long without a detection of it.
const REPEAT_TIMEOUT_MS = 2000;

/**
 * A camera viewfinder that fills the rest of a Screen.
 *
 * @param {(value: string) => void} props.onScan Called with the trimmed value of a detected code.
 *   Repeated detections within REPEAT_TIMEOUT_MS are ignored.
 * @param {string} props.permissionHint Shown when the camera permission is denied.
 * @param {React.ReactNode} [props.children] Instructions or the last result, below the viewfinder.
 */
export default function QrScanner({ onScan, permissionHint, children }) {
  const { qrScanner, getDeviceTime } = useServices();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraError, setHasCameraError] = useState(false);
  const detectionTimesRef = useRef(new Map());

  function handleDetection(value) {
    const detectionTime = getDeviceTime();
    const previousTime = detectionTimesRef.current.get(value) ?? -Infinity;
    detectionTimesRef.current.set(value, detectionTime);
    // The difference is negative after the device's clock has moved back.
    if (Math.abs(detectionTime - previousTime) > REPEAT_TIMEOUT_MS) onScan(value.trim());
  }

  if (hasCameraError) {
    return (
      <ScrollContent>
        <EmptyState
          title="The camera did not start"
          hint="Close any other app that uses it."
          action={{ label: 'Try again', onPress: () => setHasCameraError(false) }}
        />
      </ScrollContent>
    );
  }

  return (
    <PermissionGate permission="camera" title="Camera needed to scan" hint={permissionHint}>
      <View style={[contentStyles.column, styles.container]}>
        <View style={styles.viewfinder}>
          {isFocused && (
            <qrScanner.CameraView
              isTorchOn={isTorchOn}
              onDetect={handleDetection}
              onError={() => setHasCameraError(true)}
              style={StyleSheet.absoluteFill}
            />
          )}
          <View style={styles.frame} />
          <View style={[styles.torch, isTorchOn && styles.torchOn]}>
            <IconButton
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
        </View>
        {children}
      </View>
    </PermissionGate>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  frame: {
    width: 220,
    height: 220,
    maxHeight: '85%',
    borderWidth: 3,
    borderColor: colors.onPrimary,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
  torch: {
    position: 'absolute',
    right: spacing.gap,
    bottom: spacing.gap,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  torchOn: { backgroundColor: tones.amber.background },
});
