import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeCameraViewfinder, type CameraViewfinderHandle } from './NativeCameraViewfinder';

jest.mock('expo-camera/build/ExpoCamera', () => 'ExpoCamera');

function renderViewfinder() {
  const ref = createRef<CameraViewfinderHandle>();
  const listeners = { onReady: jest.fn(), onFailure: jest.fn() };
  const takePicture = jest.fn(async () => ({ uri: 'file:///cache/Camera/photo.jpg' }));
  render(<NativeCameraViewfinder ref={ref} facing="front" flash="auto" {...listeners} />, {
    createNodeMock: () => ({ takePicture }),
  });
  return { ref, takePicture, ...listeners };
}

test('configures the native view for upright 4:3 photos', () => {
  renderViewfinder();

  expect(screen.root.props).toMatchObject({
    facing: 'front',
    flashMode: 'auto',
    mode: 'picture',
    ratio: '4:3',
    responsiveOrientationWhenOrientationLocked: true,
  });
});

test('takes a processed photo without requesting its EXIF data', async () => {
  const { ref, takePicture } = renderViewfinder();

  expect(await ref.current?.takePhoto()).toBe('file:///cache/Camera/photo.jpg');
  expect(takePicture).toHaveBeenCalledWith({ quality: 0.9 });
});

test.each([
  ['cameraReady', 'onReady'],
  ['mountError', 'onFailure'],
] as const)('forwards the native %s event to %s', (eventName, listenerName) => {
  const viewfinder = renderViewfinder();

  fireEvent(screen.root, eventName, { nativeEvent: {} });

  expect(viewfinder[listenerName]).toHaveBeenCalledTimes(1);
});
