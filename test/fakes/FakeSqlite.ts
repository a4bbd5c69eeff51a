import initSqlJs from 'sql.js';

const sqlJs = initSqlJs();

/** Real SQLite, in memory. A database outlives its connection, as a file does. */
export class FakeSqlite {
  databases = new Map();

  async openDatabaseAsync(name) {
    const {Database} = await sqlJs;
    if (!this.databases.has(name)) {
      this.databases.set(name, new Database());
    }
    const database = this.databases.get(name);
    return {
      execAsync: async sql => {
        database.exec(sql);
      },
      runAsync: async (sql, parameters) => database.run(sql, parameters),
      getAllAsync: async (sql, parameters) => {
        const [{columns, values} = {values: []}] = database.exec(sql, parameters);
        return values.map(row =>
          Object.fromEntries(columns.map((column, index) => [column, row[index]])),
        );
      },
      closeAsync: async () => {},
    };
  }

  async deleteDatabaseAsync(name) {
    this.databases.delete(name);
  }
}
