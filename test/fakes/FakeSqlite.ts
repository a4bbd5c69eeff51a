import initSqlJs from 'sql.js';

const sqlJs = initSqlJs();

function rollBackOpenTransaction(database) {
  try {
    database.exec('ROLLBACK');
  } catch {
    // No transaction was open.
  }
}

/** Real SQLite, in memory. A database outlives its connection, as a file does. */
export class FakeSqlite {
  databases = new Map();
  /** The name of the file, for each open connection. */
  openFileNames = [];
  /** Makes every write fail with SQLITE_FULL. */
  isDiskFull = false;
  /** Once this many more statements have written, no write returns, as after a kill. */
  remainingWriteCount = Infinity;

  async corruptFile(name) {
    const {Database} = await sqlJs;
    this.databases.set(name, new Database(new Uint8Array(4096).fill(0x5a)));
  }

  async admitWrite() {
    if (this.isDiskFull) {
      throw new Error('database or disk is full');
    }
    if (this.remainingWriteCount-- <= 0) {
      this.openFileNames = [];
      await new Promise(() => {});
    }
  }

  async openDatabaseAsync(name) {
    const {Database} = await sqlJs;
    if (!this.databases.has(name)) {
      this.databases.set(name, new Database());
    }
    const database = this.databases.get(name);
    rollBackOpenTransaction(database);
    this.openFileNames.push(name);
    return {
      execAsync: async sql => {
        for (const statement of database.iterateStatements(sql)) {
          await this.admitWrite();
          statement.run();
        }
      },
      runAsync: async (sql, parameters) => {
        await this.admitWrite();
        database.run(sql, parameters);
      },
      getAllAsync: async (sql, parameters) => {
        const [{columns, values} = {values: []}] = database.exec(sql, parameters);
        return values.map(row =>
          Object.fromEntries(columns.map((column, index) => [column, row[index]])),
        );
      },
      closeAsync: async () => {
        rollBackOpenTransaction(database);
        this.openFileNames.splice(this.openFileNames.indexOf(name), 1);
      },
    };
  }

  async deleteDatabaseAsync(name) {
    if (this.openFileNames.includes(name)) {
      throw new Error(`unable to delete the database ${name}, which is open`);
    }
    this.databases.delete(name);
  }
}
