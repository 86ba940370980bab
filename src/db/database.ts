import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import {
  type DatabaseFiles,
  runInTransaction,
  type SqlConnection,
  type SqlValue,
} from './connection';
import { applyMigrations } from './migrate';
import migrations from './migrations.generated.json';

export type Orm = SqliteRemoteDatabase;

/**
 * Runs operations one at a time, so that none sees or joins another's open transaction.
 * An operation must use its `orm` argument: calling `read` or `write` inside it deadlocks.
 */
export interface Database {
  read<Result>(operation: (orm: Orm) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in a transaction. */
  write<Result>(operation: (orm: Orm) => Promise<Result>): Promise<Result>;
  /** Waits for queued operations. Calling it again has no effect. */
  close(): Promise<void>;
}

function createDatabase(connection: SqlConnection): Database {
  const orm = drizzle(
    async (statement, parameters: SqlValue[], method) => {
      const rows = await connection.execute(statement, parameters);
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    // drizzle reads `casing` only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );
  let queueTail: Promise<unknown> = Promise.resolve();
  let closeResult: Promise<void> | undefined;

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    read: (operation) => enqueueOperation(() => operation(orm)),
    write: (operation) =>
      enqueueOperation(() => runInTransaction(connection, () => operation(orm))),
    close: () => (closeResult ??= enqueueOperation(() => connection.close())),
  };
}

export function getDatabaseFileName(userId: string): string {
  return `diary-${userId}.db`;
}

/** Opens the account's database, creating or migrating it as needed. */
export async function openDatabase(files: DatabaseFiles, userId: string): Promise<Database> {
  const connection = await files.openConnection(getDatabaseFileName(userId));
  try {
    await connection.execute('PRAGMA journal_mode = WAL');
    await connection.execute('PRAGMA secure_delete = ON');
    await applyMigrations(connection, migrations);
    // Enabled after migrating, because a migration that rebuilds a table would cascade its deletes.
    await connection.execute('PRAGMA foreign_keys = ON');
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection);
}
