import {isPlace} from '../../models/guards';
import type {HistoryEntry} from '../../models/history';
import {MigratedDatabase} from './MigratedDatabase';
import {parseStoredJson} from './parseStoredJson';
import type {SqlDatabase, Sqlite} from './sqlite';

export const HISTORY_FILE_NAME = 'history.db';

const MIGRATIONS = [
  `CREATE TABLE entries (
     place_id TEXT PRIMARY KEY,
     id TEXT NOT NULL,
     action TEXT NOT NULL,
     at TEXT NOT NULL,
     distance_m REAL,
     place TEXT NOT NULL
   );`,
];

const SELECT_ENTRIES =
  'SELECT id, place_id AS placeId, action, at, distance_m AS distanceM, place FROM entries';

type EntryRow = Omit<HistoryEntry, 'place'> & {place: string};

export interface HistoryChange {
  placeId: string;
  previousEntry: HistoryEntry | null;
  entry: HistoryEntry | null;
}

/** Skips a row whose place is damaged, so that it cannot hide the others. */
function parseRows(rows: EntryRow[]): HistoryEntry[] {
  return rows.flatMap(row => {
    const place = parseStoredJson(row.place, isPlace);
    return place ? [{...row, place}] : [];
  });
}

function writeEntry(connection: SqlDatabase, entry: HistoryEntry): Promise<unknown> {
  return connection.runAsync(
    'REPLACE INTO entries (place_id, id, action, at, distance_m, place) VALUES (?, ?, ?, ?, ?, ?)',
    [entry.placeId, entry.id, entry.action, entry.at, entry.distanceM, JSON.stringify(entry.place)],
  );
}

/**
 * History has a file of its own, which no failure of the cache touches. Every change is one
 * statement, and so is atomic. Methods reject on a storage error.
 */
export class HistoryDatabase {
  private readonly database: MigratedDatabase;

  constructor(sqlite: Sqlite) {
    this.database = new MigratedDatabase(sqlite, HISTORY_FILE_NAME, MIGRATIONS);
  }

  /** Returns the newest entry first. */
  readEntries(): Promise<HistoryEntry[]> {
    return this.database.runOperation(async connection =>
      parseRows(await connection.getAllAsync(`${SELECT_ENTRIES} ORDER BY at DESC, rowid DESC`, [])),
    );
  }

  /** Replaces the place's entry with the result of `computeEntry`; null deletes it. */
  updateEntry(
    placeId: string,
    computeEntry: (previousEntry: HistoryEntry | null) => HistoryEntry | null,
  ): Promise<HistoryChange> {
    return this.database.runOperation(async connection => {
      const [previousEntry = null] = parseRows(
        await connection.getAllAsync(`${SELECT_ENTRIES} WHERE place_id = ?`, [placeId]),
      );
      const entry = computeEntry(previousEntry);
      if (entry) {
        await writeEntry(connection, entry);
      } else {
        await connection.runAsync('DELETE FROM entries WHERE place_id = ?', [placeId]);
      }
      return {placeId, previousEntry, entry};
    });
  }

  clear(): Promise<void> {
    return this.database.deleteFile();
  }

  close(): Promise<void> {
    return this.database.close();
  }
}
