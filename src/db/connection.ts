export type SqlValue = string | number | null;

/** One open SQLite file. */
export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(statement: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface DatabaseFiles {
  openConnection(fileName: string): Promise<SqlConnection>;
  /** Deletes a closed database. A missing file is not an error. */
  deleteFile(fileName: string): Promise<void>;
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK itself fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
