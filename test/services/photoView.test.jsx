import { fireEvent, render, screen } from '@testing-library/react-native';

import PhotoView from '../../services/PhotoView';

const SOURCE = { uri: 'https://gatebook.example/media/1', headers: { Authorization: 'Bearer a' } };

function renderPhoto(props) {
  render(<PhotoView source={SOURCE} label="Photo" isThumbnail={false} {...props} />);
  return screen.getByLabelText('Photo');
}

test('passes the headers to the native view', () => {
  expect(renderPhoto()).toHaveProp('source', [SOURCE]);
});

test('caches the photo in memory only', () => {
  expect(renderPhoto()).toHaveProp('cachePolicy', 'memory');
});

test('calls onError when the photo fails to load', () => {
  const onError = jest.fn();

  fireEvent(renderPhoto({ onError }), 'error', { nativeEvent: { error: 'HTTP 404' } });

  expect(onError).toHaveBeenCalledTimes(1);
});
