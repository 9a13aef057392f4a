import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { digestStringAsync } from 'expo-crypto';

import { hashSha256 } from '../../services/hashing';
import { qrScanner } from '../../services/qrScanner';

jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null) }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: jest.fn(),
}));

/** Returns the props that expo-camera receives. */
function renderCamera(props) {
  render(<qrScanner.CameraView {...props} />);
  return CameraView.mock.lastCall[0];
}

test('the back camera reads only QR codes', () => {
  expect(renderCamera()).toMatchObject({
    facing: 'back',
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
});

test('isTorchOn enables the torch', () => {
  expect(renderCamera({ isTorchOn: true }).enableTorch).toBe(true);
});

test.each([
  ['iOS', { data: 'tel:0142' }],
  ['Android', { data: '0142', raw: 'tel:0142' }],
])('onDetect receives the encoded text of an %s result', (_platform, result) => {
  const onDetect = jest.fn();

  renderCamera({ onDetect }).onBarcodeScanned(result);

  expect(onDetect).toHaveBeenCalledWith('tel:0142');
});

test('hashSha256 requests a SHA-256 digest', async () => {
  await hashSha256('abc');

  expect(digestStringAsync).toHaveBeenCalledWith('SHA-256', 'abc');
});
