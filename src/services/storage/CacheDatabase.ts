import {CACHE_RETENTION_MS} from '../../domain/area/selectAreas';
import {CACHE_MIGRATIONS} from './cacheMigrations';
import {MigratedDatabase} from './MigratedDatabase';
import type {Sqlite, SqlValue} from './sqlite';

export const CACHE_FILE_NAME = 'cache.db';

/** SQLite's messages for a damaged file or schema. A full disk is not among them. */
const CORRUPTION_MESSAGE = /malformed|not a database|no such (table|column)|already exists/i;

/** Bounds the cache on a long journey, for each kind of area. Downloads do not count. */
const MAX_AREA_COUNT = 40;

/** The cache's file. A failure is a miss, never an exception, and a corrupt file is replaced. */
export class CacheDatabase {
  private readonly database: MigratedDatabase;

  constructor(sqlite: Sqlite) {
    this.database = new MigratedDatabase(sqlite, CACHE_FILE_NAME, CACHE_MIGRATIONS);
  }

  async readRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    try {
      return await this.database.runOperation(connection =>
        connection.getAllAsync(sql, parameters),
      );
    } catch (error) {
      await this.replaceIfCorrupt(error);
      return [];
    }
  }

  /** Resolves to false when the statement failed, as it does on a full disk. */
  async runStatement(sql: string, parameters: SqlValue[]): Promise<boolean> {
    try {
      await this.database.runOperation(connection => connection.runAsync(sql, parameters));
      return true;
    } catch (error) {
      await this.replaceIfCorrupt(error);
      return false;
    }
  }

  async deleteExpiredRows(): Promise<void> {
    const cutoff = [getRetentionCutoffMs()];
    await this.runStatement(
      `DELETE FROM areas WHERE NOT is_download AND (fetched_at < ? OR id NOT IN (
         SELECT id FROM areas AS peers WHERE NOT is_download AND kind = areas.kind
         ORDER BY fetched_at DESC LIMIT ?))`,
      [...cutoff, MAX_AREA_COUNT],
    );
    await this.runStatement('DELETE FROM sources WHERE NOT is_download AND fetched_at < ?', cutoff);
    await this.runStatement('DELETE FROM introductions WHERE generated_at < ?', cutoff);
  }

  /** Counts stored content only, so that an empty cache has size 0. */
  async getSizeBytes(): Promise<number> {
    const [row] = await this.readRows<{size_bytes: number}>(
      `SELECT (SELECT total(octet_length(items)) FROM areas)
            + (SELECT total(octet_length(records)) FROM sources)
            + (SELECT total(octet_length(text)) FROM introductions) AS size_bytes`,
      [],
    );
    return row?.size_bytes ?? 0;
  }

  /** Deletes downloads too. Resolves to false when the file could not be deleted. */
  clear(): Promise<boolean> {
    return this.database.deleteFile().then(
      () => true,
      () => false,
    );
  }

  close(): Promise<void> {
    return this.database.close();
  }

  private async replaceIfCorrupt(error: unknown): Promise<void> {
    if (CORRUPTION_MESSAGE.test(String(error))) {
      await this.clear();
    }
  }
}

/** A row that is no download and was fetched before this time has expired. */
export function getRetentionCutoffMs(): number {
  return Date.now() - CACHE_RETENTION_MS;
}
