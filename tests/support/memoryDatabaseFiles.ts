import initSqlJs, { type Database, type SqlJsStatic } from 'sql.js';

import type { DatabaseFiles, SqlValue } from '@/db/connection';

let sqlModule: SqlJsStatic;

// Compiling takes real time, for which a query under fake timers would not wait.
beforeAll(async () => {
  sqlModule = await initSqlJs();
});

export interface MemoryDatabaseFiles extends DatabaseFiles {
  listFileNames(): string[];
  /** Makes the statements that match `pattern` fail as on a full disk. Null ends the failure. */
  failStatements(pattern: RegExp | null): void;
  /** Delays all statements until the returned function is called. */
  pauseStatements(): () => void;
  /** The connections that are open never answer again, as in a killed process. Later ones work. */
  freezeOpenConnections(): void;
  /** Every statement that has run, oldest first. */
  statementLog: string[];
}

/** Real SQLite in memory. A file keeps its content when its connection is closed. */
export function createMemoryDatabaseFiles(): MemoryDatabaseFiles {
  const databasesByName = new Map<string, Database>();
  const statementLog: string[] = [];
  const connectionStates: { isFrozen: boolean; isClosed: boolean }[] = [];
  let failurePattern: RegExp | null = null;
  let resumeSignal: Promise<void> | undefined;

  return {
    statementLog,
    pauseStatements() {
      let resumeStatements;
      resumeSignal = new Promise((resolve) => (resumeStatements = resolve));
      return resumeStatements;
    },
    freezeOpenConnections() {
      for (const state of connectionStates) state.isFrozen = true;
    },
    listFileNames: () => [...databasesByName.keys()],
    failStatements(pattern) {
      failurePattern = pattern;
    },
    async openConnection(fileName) {
      const database = databasesByName.get(fileName) ?? new sqlModule.Database();
      databasesByName.set(fileName, database);
      const state = { isFrozen: false, isClosed: false };
      connectionStates.push(state);
      return {
        async execute(statement, parameters = []) {
          if (state.isFrozen) return new Promise(() => undefined);
          await resumeSignal;
          statementLog.push(statement);
          if (state.isClosed) throw new Error(`Connection to ${fileName} is closed`);
          if (failurePattern?.test(statement)) throw new Error('database or disk is full');
          return (database.exec(statement, parameters)[0]?.values ?? []) as SqlValue[][];
        },
        async close() {
          state.isClosed = true;
        },
      };
    },
    async deleteFile(fileName) {
      databasesByName.delete(fileName);
    },
  };
}
