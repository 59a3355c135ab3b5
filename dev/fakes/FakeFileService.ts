import type {
  FileService,
  PickedFile,
  Workbook,
} from '../../src/platform/FileService';

/** Answers the picker with `fileToPick` and records what is shared. */
export class FakeFileService implements FileService {
  /** Null simulates a cancelled picker. */
  fileToPick: PickedFile | null = null;
  readonly sharedWorkbooks: Workbook[] = [];

  async pickSpreadsheet(): Promise<PickedFile | null> {
    return this.fileToPick;
  }

  async shareWorkbook(workbook: Workbook): Promise<void> {
    this.sharedWorkbooks.push(workbook);
  }
}
