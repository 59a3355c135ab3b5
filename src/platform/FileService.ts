export const XLSX_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface PickedFile {
  name: string;
  /** In bytes; null when the document provider does not report it. */
  size: number | null;
  /** The value that `FormData.append` takes to upload the file. */
  formValue: Blob | {uri: string; name: string; type: string};
}

export interface Workbook {
  /** The file name without the `.xlsx` extension. */
  baseName: string;
  content: ArrayBuffer;
}

export interface FileService {
  /** Opens the system picker for a CSV or XLSX file. Null means cancelled. */
  pickSpreadsheet(): Promise<PickedFile | null>;
  /** Opens the share sheet. Dismissing the sheet is not an error. */
  shareWorkbook(workbook: Workbook): Promise<void>;
}
