import type {SqlDatabase, Sqlite} from './sqlite';

/**
 * A SQLite file that is opened and migrated on first use. Operations run one at a time, so none
 * sees another's intermediate state or a closed connection.
 */
export class MigratedDatabase {
  private connection: SqlDatabase | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();

  /** `migrations[n]` takes the schema from version n to n + 1. Never edit a released one. */
  constructor(
    private readonly sqlite: Sqlite,
    private readonly fileName: string,
    private readonly migrations: readonly string[],
  ) {}

  runOperation<Result>(operation: (connection: SqlDatabase) => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      this.connection ??= await this.openConnection();
      return operation(this.connection);
    });
  }

  /** The next operation opens the file again. */
  close(): Promise<void> {
    return this.enqueue(async () => {
      const {connection} = this;
      this.connection = null;
      await connection?.closeAsync();
    });
  }

  /** Works on a corrupt file and on a full disk. The next operation creates an empty database. */
  deleteFile(): Promise<void> {
    return this.enqueue(async () => {
      const connection = this.connection ?? (await this.sqlite.openDatabaseAsync(this.fileName));
      this.connection = null;
      await connection.closeAsync();
      await this.sqlite.deleteDatabaseAsync(this.fileName);
    });
  }

  private enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(task);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  private async openConnection(): Promise<SqlDatabase> {
    const connection = await this.sqlite.openDatabaseAsync(this.fileName);
    try {
      await this.applyMigrations(connection);
      return connection;
    } catch (error) {
      // Closing rolls back the migration that failed.
      await connection.closeAsync();
      throw error;
    }
  }

  private async applyMigrations(connection: SqlDatabase): Promise<void> {
    const [{user_version: currentVersion}] = await connection.getAllAsync<{user_version: number}>(
      'PRAGMA user_version',
      [],
    );
    if (currentVersion === 0) {
      // Returns deleted pages to the file system. It must be set before the first table exists.
      await connection.execAsync('PRAGMA auto_vacuum = FULL');
    }
    for (let version = currentVersion; version < this.migrations.length; version++) {
      await connection.execAsync(
        `BEGIN; ${this.migrations[version]} PRAGMA user_version = ${version + 1}; COMMIT;`,
      );
    }
  }
}
