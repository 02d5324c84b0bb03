import { act, render } from '@testing-library/react-native';
import { Camera } from 'react-native-vision-camera';
import { CameraView } from './CameraView';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
}));

const getCameraProps = () => Camera.mock.lastCall[0];

async function renderWithTorchOn(hasTorch) {
  const onReady = jest.fn();
  await render(<CameraView isActive isTorchOn onReady={onReady} />);
  getCameraProps().ref.current = { controller: { device: { hasTorch } } };
  return onReady;
}

test('torchMode is set only while the session runs', async () => {
  await renderWithTorchOn(true);
  expect(getCameraProps().torchMode).toBeUndefined();

  await act(() => getCameraProps().onStarted());
  expect(getCameraProps().torchMode).toBe('on');

  await act(() => getCameraProps().onStopped());
  expect(getCameraProps().torchMode).toBeUndefined();
});

test('torchMode is never set on a device without a torch', async () => {
  const onReady = await renderWithTorchOn(false);

  await act(() => getCameraProps().onStarted());

  expect(onReady).toHaveBeenCalledWith({ hasTorch: false });
  expect(getCameraProps().torchMode).toBeUndefined();
});
