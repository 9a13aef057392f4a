import QrValueInput from './QrValueInput.jsx';
import { hashSha256 } from '../../services/hashing';

export const qrScanner = { CameraView: QrValueInput, hashSha256 };
