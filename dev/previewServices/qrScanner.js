import QrValueInput from './QrValueInput.jsx';

export const qrScanner = { CameraView: QrValueInput };
