import {waitFor} from '@testing-library/react-native';

/** Resolves once the cache has a row in `tableName` that meets `condition`. */
export function waitForCachedRow({services}, tableName, condition = 'TRUE') {
  return waitFor(() => {
    const database = services.sqlite.databases.get('cache.db');
    expect(database.exec(`SELECT 1 FROM ${tableName} WHERE ${condition}`)).not.toEqual([]);
  });
}
