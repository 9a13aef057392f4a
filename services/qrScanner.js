import QrCameraView from './QrCameraView';

export const qrScanner = { CameraView: QrCameraView };
