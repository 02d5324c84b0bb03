import * as fs from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { files } from './files';
import { share } from './share';

const mockDisk = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  __esModule: true,
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  mkdir: jest.fn(),
  exists: async path => mockDisk.has(path),
  copyFile: async (from, to) => mockDisk.set(to, mockDisk.get(from)),
  async unlink(path) {
    if (!mockDisk.delete(path)) {
      throw new Error('ENOENT');
    }
  },
  async moveFile(from, to) {
    if (mockDisk.has(to)) {
      throw new Error('EEXIST');
    }
    mockDisk.set(to, mockDisk.get(from));
    mockDisk.delete(from);
  },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE_URL = 'https://aislemark.example.com/export.csv';
const readDisk = () => Object.fromEntries(mockDisk);

/** Makes the download write "new" to its file and then end as `finishDownload(options)` does. */
function mockDownload(finishDownload) {
  fs.downloadFile.mockImplementation(options => {
    mockDisk.set(options.toFile, 'new');
    return { promise: finishDownload(options) };
  });
}

beforeEach(() => {
  mockDisk.clear();
  mockDisk.set('/documents/exports/a.csv', 'old');
});

describe('download', () => {
  test('replaces the file after a 200', async () => {
    mockDownload(async () => ({ statusCode: 200 }));
    const headers = { Authorization: 'Bearer token' };

    await files.download(FILE_URL, 'exports/a.csv', { headers });

    expect(readDisk()).toEqual({ '/documents/exports/a.csv': 'new' });
    expect(fs.downloadFile).toHaveBeenLastCalledWith(
      expect.objectContaining({ fromUrl: FILE_URL, headers }),
    );
  });

  test.each([
    ['a 401', async () => ({ statusCode: 401 }), { status: 401 }],
    ['a 206', async () => ({ statusCode: 206 }), { status: 206 }],
    [
      'a network error',
      () => Promise.reject(new Error('Connection reset')),
      { message: 'Connection reset' },
    ],
    [
      'a resumable interruption',
      ({ resumable }) => new Promise(() => resumable()),
      { message: 'The download was interrupted.' },
    ],
  ])('leaves the disk unchanged after %s', async (_name, finish, expected) => {
    mockDownload(finish);

    const download = files.download(FILE_URL, 'exports/a.csv');

    await expect(download).rejects.toMatchObject(expected);
    expect(readDisk()).toEqual({ '/documents/exports/a.csv': 'old' });
  });
});

test('download creates the parent directory', async () => {
  mockDownload(async () => ({ statusCode: 200 }));

  await files.download(FILE_URL, 'users/1/b.txt');

  expect(fs.mkdir).toHaveBeenLastCalledWith('/documents/users/1');
  expect(mockDisk.get('/documents/users/1/b.txt')).toBe('new');
});

test('remove accepts a missing file', async () => {
  await files.remove('exports/a.csv');
  await files.remove('exports/a.csv');

  expect(readDisk()).toEqual({});
});

test('resolveUri escapes each path segment', () => {
  expect(files.resolveUri('exports/Store #4.csv')).toBe(
    'file:///documents/exports/Store%20%234.csv',
  );
});

test('fault 19: a stored path displays and uploads after the documents directory has moved', async () => {
  const path = 'photos/1.jpg';
  mockDisk.set(`/moved/${path}`, 'JPEG');
  const property = jest.replaceProperty(fs, 'DocumentDirectoryPath', '/moved');

  const uris = [
    files.resolveUri(path),
    (await files.createUploadPart(path, {})).uri,
  ];
  property.restore();

  expect(uris).toEqual([`file:///moved/${path}`, `file:///moved/${path}`]);
});

test('createUploadPart rejects for a missing file', async () => {
  const part = files.createUploadPart('photos/1.jpg', { name: '1.jpg' });

  await expect(part).rejects.toThrow('photos/1.jpg');
});

test('shareFile shares a copy in the cache directory', async () => {
  await share.shareFile('exports/a.csv', { type: 'text/csv', title: 'Visits' });

  expect(mockDisk.get('/cache/share/a.csv')).toBe('old');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/share/a.csv',
    type: 'text/csv',
    title: 'Visits',
    failOnCancel: false,
  });
});
