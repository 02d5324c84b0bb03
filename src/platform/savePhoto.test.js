import * as fs from '@dr.pogodin/react-native-fs';
import { savePhoto } from './savePhoto';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
  exists: jest.fn(),
  moveFile: jest.fn(),
}));

function createCapture(width, height) {
  const resizedImage = { saveToFileAsync: jest.fn(), dispose: jest.fn() };
  const image = {
    width,
    height,
    resizeAsync: jest.fn(async () => resizedImage),
    dispose: jest.fn(),
  };
  const photo = { toImageAsync: async () => image, dispose: jest.fn() };
  return { photo, image, resizedImage };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [3024, 4032, 1200, 1600],
  [4032, 3024, 1600, 1200],
  [4080, 3072, 1600, 1205],
  [1601, 1601, 1600, 1600],
  [1080, 1440, 1080, 1440],
])('a %d x %d photo is saved at %d x %d', async (width, height, ...size) => {
  const { photo, image } = createCapture(width, height);

  await savePhoto(photo, 'photos/1.jpg');

  expect(image.resizeAsync).toHaveBeenCalledWith(...size);
});

test('the file at path is the JPEG of quality 80', async () => {
  const { photo, resizedImage } = createCapture(3024, 4032);

  await savePhoto(photo, 'photos/1.jpg');

  const [temporaryPath, ...encoding] =
    resizedImage.saveToFileAsync.mock.lastCall;
  expect(encoding).toEqual(['jpg', 80]);
  expect(fs.moveFile).toHaveBeenCalledWith(
    temporaryPath,
    '/documents/photos/1.jpg',
  );
});

test('a failed write rejects, creates no file and releases the native memory', async () => {
  const { photo, image, resizedImage } = createCapture(3024, 4032);
  resizedImage.saveToFileAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(savePhoto(photo, 'photos/1.jpg')).rejects.toThrow('ENOSPC');

  expect(fs.moveFile).not.toHaveBeenCalled();
  for (const nativeObject of [photo, image, resizedImage]) {
    expect(nativeObject.dispose).toHaveBeenCalledTimes(1);
  }
});
