import {type FileService, XLSX_MIME_TYPE} from '../../src/platform/FileService';

/** Picks with a file input and shares by download. */
export const browserFileService: FileService = {
  pickSpreadsheet() {
    return new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.csv,.tsv,.txt,.xlsx';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(
          file ? {name: file.name, size: file.size, formValue: file} : null,
        );
      });
      input.click();
    });
  },

  async shareWorkbook({baseName, content}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([content], {type: XLSX_MIME_TYPE}),
    );
    link.download = `${baseName}.xlsx`;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
