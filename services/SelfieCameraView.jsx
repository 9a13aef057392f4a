import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

/**
 * The front camera's preview.
 *
 * @param props.ref Receives `takePicture()`, which resolves with the URI of a temporary file.
 * @param {() => void} props.onReady `takePicture` fails until this is called.
 * @param {() => void} props.onError
 */
export default function SelfieCameraView({ ref, onReady, onError, style }) {
  const cameraRef = useRef(null);
  useImperativeHandle(ref, () => ({
    async takePicture() {
      const { uri } = await cameraRef.current.takePictureAsync();
      return uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="front"
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}
