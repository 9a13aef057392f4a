import QrCameraView from './QrCameraView';
import { hashSha256 } from './hashing';

export const qrScanner = { CameraView: QrCameraView, hashSha256 };
