import SelfieCameraView from './SelfieCameraView';

export const selfieCamera = { CameraView: SelfieCameraView };
