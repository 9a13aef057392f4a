import { MAX_SELFIE_SIDE_PX } from '@gatebook/domain/media';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { usePhotoStaging } from '../../hooks/usePhotoStaging';
import { colors, radii, spacing } from '../../theme';
import ActionButton from '../common/ActionButton';
import EmptyState from '../common/EmptyState';
import PhotoImage from '../common/PhotoImage';

// The height of the system bars and the rest of ClockScreen, so that the shutter button is visible
// without scrolling.
const RESERVED_HEIGHT = 410;
const MIN_FRAME_HEIGHT = 200;

/**
 * @param {?{photoPath: string}} props.selfie When null, the camera is rendered.
 * @param {(selfie: ?object) => void} props.onChange
 */
export default function SelfieCapture({ selfie, onChange }) {
  const { selfieCamera } = useServices();
  const stagePhoto = usePhotoStaging();
  const { height } = useWindowDimensions();
  const cameraRef = useRef(null);
  const [cameraStatus, setCameraStatus] = useState('starting');

  const [takeSelfie, isCapturing] = useCommand(async () => {
    const uri = await cameraRef.current.takePicture();
    onChange({ photoPath: await stagePhoto(uri, MAX_SELFIE_SIDE_PX) });
  });

  function restartCamera() {
    setCameraStatus('starting');
    onChange(null);
  }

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
    <View style={[styles.frame, { height: Math.max(height - RESERVED_HEIGHT, MIN_FRAME_HEIGHT) }]}>
      {selfie ? (
        <>
          <View style={StyleSheet.absoluteFill}>
            <PhotoImage path={selfie.photoPath} label="Your selfie" isThumbnail />
          </View>
          <ActionButton
            label="Retake"
            icon="camera-reverse-outline"
            variant="secondary"
            isCompact
            onPress={restartCamera}
          />
        </>
      ) : (
        <>
          <selfieCamera.CameraView
            ref={cameraRef}
            onReady={() => setCameraStatus('ready')}
            onError={() => setCameraStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
          <ActionButton
            label="Take selfie"
            icon="camera"
            isCompact
            isBusy={isCapturing || cameraStatus === 'starting'}
            onPress={takeSelfie}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.gap,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
});
