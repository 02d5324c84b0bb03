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

describe('the start timeout', () => {
  const onError = jest.fn();
  const renderCamera = isActive =>
    render(
      <CameraView isActive={isActive} onReady={jest.fn()} onError={onError} />,
    );
  const runTimeout = () => act(() => jest.advanceTimersByTime(10_000));

  beforeEach(() => {
    jest.useFakeTimers();
    onError.mockClear();
  });

  test('reports an active session that never starts', async () => {
    await renderCamera(true);

    await runTimeout();

    expect(onError).toHaveBeenCalledTimes(1);
  });

  test('ends when the session starts', async () => {
    await renderCamera(true);
    await act(() => getCameraProps().onStarted());

    await runTimeout();

    expect(onError).not.toHaveBeenCalled();
  });

  test('does not run while the view is inactive', async () => {
    await renderCamera(false);

    await runTimeout();

    expect(onError).not.toHaveBeenCalled();
  });
});
