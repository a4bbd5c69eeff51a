/**
 * An area's items are one JSON array. One statement then stores a response atomically, and one
 * native call reads thousands of places. Large columns come last, so that the others are read
 * without them.
 */
export const CACHE_MIGRATIONS = [
  `CREATE TABLE areas (
     id TEXT PRIMARY KEY,
     kind TEXT NOT NULL,
     lat REAL NOT NULL,
     lon REAL NOT NULL,
     radius_m REAL NOT NULL,
     language TEXT NOT NULL,
     fetched_at INTEGER NOT NULL,
     is_partial INTEGER NOT NULL,
     is_download INTEGER NOT NULL,
     items TEXT NOT NULL
   );
   CREATE TABLE downloads (
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    radius_m REAL NOT NULL
  );
  CREATE TABLE sources (
     place_id TEXT PRIMARY KEY,
     language TEXT NOT NULL,
     fetched_at INTEGER NOT NULL,
     is_partial INTEGER NOT NULL,
     is_download INTEGER NOT NULL,
     records TEXT NOT NULL
   );
   CREATE TABLE introductions (
     place_id TEXT PRIMARY KEY,
     source_id TEXT NOT NULL,
     generated_at INTEGER NOT NULL,
     text TEXT NOT NULL
   );`,
];
