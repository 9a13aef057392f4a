import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import { selfieCamera } from '../../services/selfieCamera';

function renderCamera(props) {
  render(<selfieCamera.CameraView {...props} />);
  return screen.UNSAFE_getByType(CameraView);
}

test('uses the front camera', () => {
  expect(renderCamera().props.facing).toBe('front');
});

test.each([
  ['cameraReady', 'onReady'],
  ['mountError', 'onError'],
])('the %s event calls %s', (eventName, propName) => {
  const listener = jest.fn();

  fireEvent(renderCamera({ [propName]: listener }), eventName);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('resolves with the URI of the picture', async () => {
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValue({ uri: 'file:///cache/selfie.jpg' });
  const ref = createRef();
  renderCamera({ ref });

  expect(await ref.current.takePicture()).toBe('file:///cache/selfie.jpg');
});
