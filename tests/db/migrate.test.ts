import { applyMigrations } from '@/db/migrate';

import { createMemoryDatabaseFiles } from '../support/memoryDatabaseFiles';

const CREATE_TABLE = ['CREATE TABLE notes (body)', "INSERT INTO notes VALUES ('kept')"];
const ADD_COLUMN = ['ALTER TABLE notes ADD rating DEFAULT 1'];

async function openMigratedConnection(migrations) {
  const connection = await createMemoryDatabaseFiles().openConnection('test.db');
  await applyMigrations(connection, migrations);
  return connection;
}

it('applies only the pending migrations', async () => {
  const connection = await openMigratedConnection([CREATE_TABLE]);

  await applyMigrations(connection, [CREATE_TABLE, ADD_COLUMN]);

  expect(await connection.execute('SELECT * FROM notes')).toEqual([['kept', 1]]);
});

it('leaves the data unchanged when a migration is interrupted', async () => {
  const connection = await openMigratedConnection([CREATE_TABLE]);

  await expect(
    applyMigrations(connection, [CREATE_TABLE, ['DELETE FROM notes', 'INVALID']]),
  ).rejects.toThrow('syntax error');

  expect(await connection.execute('SELECT * FROM notes')).toEqual([['kept']]);
});

it('repeats an interrupted migration on the next attempt', async () => {
  const connection = await openMigratedConnection([CREATE_TABLE]);
  await applyMigrations(connection, [CREATE_TABLE, [...ADD_COLUMN, 'INVALID']]).catch(
    () => undefined,
  );

  await applyMigrations(connection, [CREATE_TABLE, ADD_COLUMN]);

  expect(await connection.execute('SELECT * FROM notes')).toEqual([['kept', 1]]);
});

it('refuses a database from a newer release', async () => {
  const connection = await openMigratedConnection([CREATE_TABLE, ADD_COLUMN]);

  await expect(applyMigrations(connection, [CREATE_TABLE])).rejects.toThrow(
    'Database version 2 is newer',
  );
});
