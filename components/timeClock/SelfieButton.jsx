import ActionButton from '../common/ActionButton';

/** @param {object} props.selfie The result of useSelfie. */
export default function SelfieButton({ selfie }) {
  const { photoPath, cameraStatus, isCapturing, takeSelfie, restartCamera } = selfie;

  if (photoPath) {
    return (
      <ActionButton
        label="Retake"
        icon="camera-reverse-outline"
        variant="secondary"
        onPress={restartCamera}
      />
    );
  }

  return (
    <ActionButton
      label="Take selfie"
      icon="camera"
      isBusy={isCapturing || cameraStatus === 'starting'}
      disabled={cameraStatus === 'failed'}
      onPress={takeSelfie}
    />
  );
}
