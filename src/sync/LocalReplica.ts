import type {StoreApi} from 'zustand';

import {migrateDatabase} from '../database/migrations';
import {
  readStudentData,
  writeStudentData,
} from '../database/studentDataRepository';
import type {StudentData} from '../domain/studentData';
import type {SqlDatabase} from '../platform/SqlDatabase';
import {INITIAL_STUDENT_STATE, type StudentState} from '../store/studentStore';

/**
 * One student's data in SQLite, mirrored in `store`. Operations run one at a
 * time, and a change reaches `store` only after its transaction has committed.
 */
export class LocalReplica {
  private data: StudentData | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly database: SqlDatabase,
    private readonly profileId: string,
    private readonly store: StoreApi<StudentState>,
  ) {}

  /** Returns the data after all earlier updates. */
  readData(): Promise<StudentData> {
    return this.enqueueOperation(async data => data);
  }

  /** Rejects, and changes nothing, when `transform` throws or the write fails. */
  updateData(transform: (data: StudentData) => StudentData): Promise<void> {
    return this.enqueueOperation(async previous => {
      const next = transform(previous);
      await writeStudentData(this.database, this.profileId, previous, next);
      this.data = next;
      this.publishState(next);
    });
  }

  publishState(state: Partial<StudentState>): void {
    if (!this.isClosed) {
      this.store.setState(state);
    }
  }

  /** Resets `store` and rejects later operations. The rows stay in SQLite. */
  close(): void {
    this.publishState(INITIAL_STUDENT_STATE);
    this.isClosed = true;
  }

  private enqueueOperation<Result>(
    operation: (data: StudentData) => Promise<Result>,
  ): Promise<Result> {
    const result = this.lastOperation.then(async () => {
      const data = this.data ?? (await this.loadData());
      if (this.isClosed) {
        throw new Error(`The replica of profile ${this.profileId} is closed`);
      }
      return operation(data);
    });
    this.lastOperation = Promise.allSettled([result]);
    return result;
  }

  private async loadData(): Promise<StudentData> {
    await migrateDatabase(this.database);
    this.data = await readStudentData(this.database, this.profileId);
    this.publishState({...this.data, isLoaded: true});
    return this.data;
  }
}
