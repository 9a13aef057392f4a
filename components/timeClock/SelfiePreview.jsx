import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/storesContext';
import { colors, radii } from '../../theme';
import EmptyState from '../common/EmptyState';
import PhotoImage from '../common/PhotoImage';

/**
 * The front camera, and after a capture its photo. It takes the remaining height of its parent.
 *
 * @param {object} props.selfie The result of useSelfie.
 */
export default function SelfiePreview({ selfie }) {
  const { selfieCamera } = useServices();
  const { photoPath, cameraRef, cameraStatus, setCameraStatus, restartCamera } = selfie;

  if (cameraStatus === 'failed') {
    return (
      <EmptyState
        title="The front camera did not start"
        hint="Close any other app that uses it."
        action={{ label: 'Try again', onPress: restartCamera }}
      />
    );
  }

  return (
    <View style={styles.frame}>
      {photoPath ? (
        <View style={StyleSheet.absoluteFill}>
          <PhotoImage path={photoPath} label="Your selfie" isThumbnail />
        </View>
      ) : (
        <selfieCamera.CameraView
          ref={cameraRef}
          onReady={() => setCameraStatus('ready')}
          onError={() => setCameraStatus('failed')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 140,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
});
