import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: {},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

beforeEach(() => {
  pick.mockResolvedValue([
    { uri: 'content://1', name: 'sales.csv', type: 'text/csv', size: 120 },
  ]);
});

test('the upload part refers to the local copy', async () => {
  const localUri = 'file:///cache/1/sales.csv';
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri }]);

  expect(await documentPicker.pickTableFile()).toEqual({
    name: 'sales.csv',
    size: 120,
    uploadPart: { uri: localUri, name: 'sales.csv', type: 'text/csv' },
  });
});

test('a cancel resolves with null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickTableFile()).toBeNull();
});

test('any other picker error rejects', async () => {
  pick.mockRejectedValue(new Error('No document provider'));

  await expect(documentPicker.pickTableFile()).rejects.toThrow('provider');
});

test('a failed copy rejects', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

  await expect(documentPicker.pickTableFile()).rejects.toThrow('ENOSPC');
});
