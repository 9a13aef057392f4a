import WebcamView from './WebcamView.jsx';

export const selfieCamera = { CameraView: WebcamView };
