import initSqlJs, { type Database } from 'sql.js';

import type { DatabaseFiles, SqlValue } from '@/db/connection';

const sqlModule = initSqlJs();

export interface MemoryDatabaseFiles extends DatabaseFiles {
  listFileNames(): string[];
  /** Makes the statements that match `pattern` fail as on a full disk. Null ends the failure. */
  failStatements(pattern: RegExp | null): void;
  /** Delays all statements until the returned function is called. */
  pauseStatements(): () => void;
  /** Every statement that has run, oldest first. */
  statementLog: string[];
}

/** Real SQLite in memory. A file keeps its content when its connection is closed. */
export function createMemoryDatabaseFiles(): MemoryDatabaseFiles {
  const databasesByName = new Map<string, Database>();
  const statementLog: string[] = [];
  let failurePattern: RegExp | null = null;
  let resumeSignal: Promise<void> | undefined;

  return {
    statementLog,
    pauseStatements() {
      let resumeStatements;
      resumeSignal = new Promise((resolve) => (resumeStatements = resolve));
      return resumeStatements;
    },
    listFileNames: () => [...databasesByName.keys()],
    failStatements(pattern) {
      failurePattern = pattern;
    },
    async openConnection(fileName) {
      const database = databasesByName.get(fileName) ?? new (await sqlModule).Database();
      databasesByName.set(fileName, database);
      let isClosed = false;
      return {
        async execute(statement, parameters = []) {
          await resumeSignal;
          statementLog.push(statement);
          if (isClosed) throw new Error(`Connection to ${fileName} is closed`);
          if (failurePattern?.test(statement)) throw new Error('database or disk is full');
          return (database.exec(statement, parameters)[0]?.values ?? []) as SqlValue[][];
        },
        async close() {
          isClosed = true;
        },
      };
    },
    async deleteFile(fileName) {
      databasesByName.delete(fileName);
    },
  };
}
