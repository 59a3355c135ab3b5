import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import Share from 'react-native-share';

import {XLSX_MIME_TYPE} from '../../../src/platform/FileService';
import {nativeFileService} from '../../../src/platform/native/nativeFileService';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: Error) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {csv: 'csv', plainText: 'text', xlsx: 'xlsx'},
}));

const pickMock = pick as jest.Mock;
const keepLocalCopyMock = keepLocalCopy as jest.Mock;
const workbook = {baseName: 'results', content: Uint8Array.of(80, 75).buffer};

beforeEach(() => {
  pickMock.mockResolvedValue([
    {uri: 'content://1', name: '9B.csv', size: 12, type: 'text/csv'},
  ]);
});

test('a picked file is uploaded from its cached copy', async () => {
  keepLocalCopyMock.mockResolvedValue([
    {status: 'success', localUri: 'file:///cache/9B.csv'},
  ]);

  expect(await nativeFileService.pickSpreadsheet()).toEqual({
    name: '9B.csv',
    size: 12,
    formValue: {uri: 'file:///cache/9B.csv', name: '9B.csv', type: 'text/csv'},
  });
});

test('a cancelled picker resolves with null', async () => {
  pickMock.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await nativeFileService.pickSpreadsheet()).toBeNull();
});

test('a failed copy rejects with its cause', async () => {
  keepLocalCopyMock.mockResolvedValue([
    {status: 'error', copyError: 'disk full'},
  ]);

  await expect(nativeFileService.pickSpreadsheet()).rejects.toThrow(
    'disk full',
  );
});

test('a workbook is shared as a base64 data URL', async () => {
  await nativeFileService.shareWorkbook(workbook);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({url: `data:${XLSX_MIME_TYPE};base64,UEs=`}),
  );
});

test('the extension is passed only where the library does not append it', async () => {
  await nativeFileService.shareWorkbook(workbook);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      filename: Platform.select({android: 'results', ios: 'results.xlsx'}),
    }),
  );
});
