import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {fromByteArray} from 'base64-js';
import {Platform} from 'react-native';
import Share from 'react-native-share';

import {type FileService, XLSX_MIME_TYPE} from '../FileService';

// Android providers label a CSV file with any of these, depending on its origin.
const ANDROID_CSV_MIME_TYPES = [
  'application/csv',
  'application/octet-stream',
  'application/vnd.ms-excel',
  'text/*',
];

const SPREADSHEET_TYPES = [
  types.xlsx,
  Platform.OS === 'android'
    ? ANDROID_CSV_MIME_TYPES
    : [types.csv, types.plainText].flat(),
].flat();

/**
 * A roster is uploaded twice, for the preview and for the import. The picker's
 * own URI may expire or change content in between; the copy does not.
 */
async function copyToCache(uri: string, fileName: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${fileName}: ${copy.copyError}`);
  }
  return copy.localUri;
}

export const nativeFileService: FileService = {
  async pickSpreadsheet() {
    try {
      const [file] = await pick({type: SPREADSHEET_TYPES});
      const name = file.name ?? 'roster';
      const uri = await copyToCache(file.uri, name);
      // Android refuses a multipart file part that has no content type.
      const type = file.type ?? 'application/octet-stream';
      return {name, size: file.size, formValue: {uri, name, type}};
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },

  async shareWorkbook({baseName, content}) {
    const base64Content = fromByteArray(new Uint8Array(content));
    await Share.open({
      url: `data:${XLSX_MIME_TYPE};base64,${base64Content}`,
      type: XLSX_MIME_TYPE,
      // Android appends the MIME type's extension; iOS uses the name as given.
      filename: Platform.OS === 'android' ? baseName : `${baseName}.xlsx`,
      // The library's FileProvider exposes the internal cache directory, but
      // not the external one that it writes to by default.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
