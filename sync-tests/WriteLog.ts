interface RecordWrite {
  key: string;
  phoneName: string;
  workOrderId?: string;
}

interface FieldWrite {
  workOrderId: string;
  fieldName: string;
  value: string;
  writerName: string;
}

/**
 * What the users and the admin did, recorded outside the app. A write is confirmed when its use
 * case resolves. One that a crash interrupted may or may not have committed.
 */
export class WriteLog {
  readonly deletions: { key: string; workOrderId: string; isConfirmed: boolean }[] = [];
  readonly fieldWrites: (FieldWrite & { isConfirmed: boolean })[] = [];
  private readonly insertions: RecordWrite[] = [];

  /** `key` has the form that `listRecordKeys` gives to the server's record. */
  recordInsertion(insertion: RecordWrite) {
    this.insertions.push(insertion);
  }

  async recordDeletion<Result>(workOrderId: string, key: string, operation: Promise<Result>) {
    const deletion = { key, workOrderId, isConfirmed: false };
    this.deletions.push(deletion);
    const result = await operation;
    deletion.isConfirmed = true;
    return result;
  }

  async recordFieldWrite(write: FieldWrite, operation: Promise<unknown>) {
    const entry = { ...write, isConfirmed: false };
    this.fieldWrites.push(entry);
    await operation;
    entry.isConfirmed = true;
  }

  listUndeletedInsertions() {
    return this.insertions.filter(({ key }) => !this.deletions.some((row) => row.key === key));
  }

  /** The writes to `write`'s field that no confirmed write of the same writer has replaced. */
  listLatestWrites({ workOrderId, fieldName }: FieldWrite) {
    const writes = this.fieldWrites.filter(
      (write) => write.workOrderId === workOrderId && write.fieldName === fieldName,
    );
    return writes.filter(
      ({ writerName }, index) =>
        !writes.slice(index + 1).some((next) => next.isConfirmed && next.writerName === writerName),
    );
  }
}
