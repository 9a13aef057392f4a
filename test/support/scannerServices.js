import { fireEvent, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { View } from 'react-native';

export const QR_CAMERA_TEST_ID = 'qrCamera';

function FakeCameraView(props) {
  return createElement(View, { ...props, testID: QR_CAMERA_TEST_ID });
}

/** The `extraServices` of a screen test that scans or prints. */
export function createScannerServices() {
  return {
    haptics: { playSuccess: jest.fn(), playError: jest.fn() },
    printing: { printHtml: jest.fn(async () => {}), sharePdf: jest.fn(async () => {}) },
    qrScanner: { CameraView: FakeCameraView },
  };
}

/** Waits for the camera, then emits `eventCount` detections of `value`. */
export async function scanQrCode(value, eventCount = 1) {
  const camera = await screen.findByTestId(QR_CAMERA_TEST_ID);
  for (let index = 0; index < eventCount; index += 1) fireEvent(camera, 'detect', value);
}
