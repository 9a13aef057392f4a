import { CameraView } from 'expo-camera';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/**
 * The back camera, which runs while it is mounted.
 *
 * @param {(value: string) => void} props.onDetect Called repeatedly while a QR code is in view.
 * @param {() => void} props.onError Called when the camera cannot start.
 * @param {boolean} props.isTorchOn
 */
export default function QrCameraView({ onDetect, onError, isTorchOn, style }) {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      // On Android, `data` is a display value that can omit parts of the encoded text.
      onBarcodeScanned={({ raw, data }) => onDetect(raw ?? data)}
      onMountError={onError}
      style={style}
    />
  );
}
