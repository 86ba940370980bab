import { runInTransaction, type SqlConnection } from './connection';

/** The SQL statements of each migration, oldest first. */
export type Migrations = readonly (readonly string[])[];

/** Applies each pending migration atomically. `user_version` counts the applied ones. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: Migrations,
): Promise<void> {
  const rows = await connection.execute('PRAGMA user_version');
  const appliedCount = Number(rows[0]?.[0]);
  if (appliedCount > migrations.length) {
    throw new Error(
      `Database version ${appliedCount} is newer than the supported version ${migrations.length}`,
    );
  }

  for (const [index, statements] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runInTransaction(connection, async () => {
      for (const statement of statements) await connection.execute(statement);
      await connection.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
