import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { createTestServices } from './createTestServices';

function createServicesWithReply(reply) {
  return createTestServices({ transport: { httpAdapter: async () => reply } });
}

describe('files.download', () => {
  test('keeps a byte order mark', async () => {
    const { files } = createServicesWithReply({ status: 200, data: '\uFEFFa' });

    await files.download('https://aislemark.test/a.csv', 'a.csv');

    expect(files.readBlob('a.csv').size).toBe(4);
  });

  test('rejects with the status and writes no file', async () => {
    const { files } = createServicesWithReply({ status: 404, data: '' });

    await expect(
      files.download('https://aislemark.test/a.csv', 'a.csv'),
    ).rejects.toMatchObject({ status: 404 });
    expect(await files.exists('a.csv')).toBe(false);
  });
});

test('network reports the current state and each change', async () => {
  const { network } = createTestServices();
  const listener = jest.fn();

  network.subscribe(listener);
  await Promise.resolve();
  network.setOnline(false);

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('an undetermined permission is granted by a request', async () => {
  const { permissions } = createTestServices();
  permissions.set('camera', 'undetermined');

  expect(await permissions.check('camera')).toBe('denied');
  expect(await permissions.request('camera')).toBe('granted');
});

test('a link opened before launch is the initial URL once', async () => {
  const { links } = createTestServices();
  links.open('aislemark://sign-in?token=a');

  expect(await links.getInitialUrl()).toBe('aislemark://sign-in?token=a');
  expect(await links.getInitialUrl()).toBeNull();
});

test('the clock advances from the time that was set', () => {
  const { clock } = createTestServices();

  clock.set('2027-03-01T10:00:00Z');
  clock.advance(60_000);

  expect(clock.now()).toEqual(new Date('2027-03-01T10:01:00Z'));
});

test('the camera writes a photo that can be uploaded', async () => {
  const { camera, files } = createTestServices();
  const ref = createRef();
  const onReady = jest.fn();
  await render(<camera.CameraView ref={ref} isActive onReady={onReady} />);

  await act(() => ref.current.capturePhoto('a.jpg'));

  const form = new FormData();
  const fields = { name: 'a.jpg', type: 'image/jpeg' };
  form.append('file', await files.createUploadPart('a.jpg', fields));
  expect(onReady).toHaveBeenCalledWith({ hasTorch: true });
  expect(form.get('file').type).toBe('image/jpeg');
});

test('the option picker reports the chosen value', async () => {
  const { OptionPicker } = createTestServices().pickers;
  const onChange = jest.fn();
  const options = [{ value: 'end_cap', label: 'End cap' }];
  await render(
    <OptionPicker label="Type" options={options} onChange={onChange} />,
  );

  await fireEvent.press(screen.getByRole('combobox', { name: 'Type' }));
  await fireEvent.press(screen.getByRole('menuitem', { name: 'End cap' }));

  expect(onChange).toHaveBeenCalledWith('end_cap');
});

test('the date picker selects only dates within its range', async () => {
  const { DatePicker } = createTestServices().pickers;
  const onSelect = jest.fn();
  await render(
    <DatePicker
      isOpen
      maximumDate="2027-01-12"
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
  );

  for (const text of ['2027-01-13', '2026-02-30', '2027-01-12']) {
    await fireEvent.changeText(screen.getByLabelText('Selected date'), text);
    await fireEvent.press(screen.getByRole('button', { name: 'OK' }));
  }

  expect(onSelect.mock.calls).toEqual([['2027-01-12']]);
});

test('files.remove of a directory removes only the files in it', async () => {
  const { files } = createTestServices();
  await files.writeText('exports/a.csv', 'a');
  await files.writeText('exports.csv', 'b');

  await files.remove('exports');

  expect(await files.exists('exports/a.csv')).toBe(false);
  expect(await files.exists('exports.csv')).toBe(true);
});
