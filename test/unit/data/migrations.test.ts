import {MigratedDatabase} from '../../../src/services/storage/MigratedDatabase';
import {FakeSqlite} from '../../fakes/FakeSqlite';
import {installFakeTimers} from '../../support/storeHarness';

installFakeTimers();

describe('migrations', () => {
  const FIRST = `CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept');`;
  const SECOND = 'ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 1;';

  const readNotes = (sqlite, migrations) =>
    new MigratedDatabase(sqlite, 'notes.db', migrations).runOperation(connection =>
      connection.getAllAsync('SELECT * FROM notes', []),
    );

  test('a later release applies only its own migrations', async () => {
    const sqlite = new FakeSqlite();
    await readNotes(sqlite, [FIRST]);
    expect(await readNotes(sqlite, [FIRST, SECOND])).toEqual([{text: 'kept', rank: 1}]);
  });

  test('a failed migration leaves the earlier schema', async () => {
    const sqlite = new FakeSqlite();
    await expect(readNotes(sqlite, [FIRST, `${SECOND} NOT SQL;`])).rejects.toThrow('syntax error');
    expect(await readNotes(sqlite, [FIRST])).toEqual([{text: 'kept'}]);
  });
});
