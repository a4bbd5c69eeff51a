//! Decides which stored rows an import replaces.
//!
//! An extract's declared box can contain a neighbour's territory, so the box alone never justifies
//! a deletion. A stored row that the file lacks is deleted only if it came from an older file of
//! the same region, or if the file has most of the rows around it.

use geo::Coord;
use rustc_hash::{FxHashMap, FxHashSet};
use sqlx::{AssertSqlSafe, FromRow, PgConnection};

use crate::coverage::Cell;
use crate::osm::{Bounds, ElementId};

/// Identifies a row that the import is about to write.
#[derive(Debug, Clone)]
pub struct RowKey {
    /// From [`ImportScope::format_id`].
    pub id: String,
    pub is_clipped: bool,
}

#[derive(Debug, FromRow)]
struct StoredRow {
    id: String,
    extract_id: i32,
    lat: f64,
    lon: f64,
    is_clipped: bool,
}

impl StoredRow {
    fn to_coord(&self) -> Coord {
        Coord {
            x: self.lon,
            y: self.lat,
        }
    }
}

/// The ids of a table's stored rows, by what an import does to them.
#[derive(Debug, Default)]
pub struct TableChanges {
    /// Objects that no longer exist.
    pub removed: Vec<String>,
    /// Rows that a new row with the same id replaces.
    pub replaced: Vec<String>,
    /// Whole copies that stay, because the new copy is clipped.
    pub retained: FxHashSet<String>,
}

/// The extract that one import writes, and its relation to the stored extracts.
///
/// A table under this rule has the columns `id text`, `extract_id integer` (indexed), `is_clipped
/// boolean`, and `lat` and `lon` of any point on the object.
#[derive(Debug)]
pub struct ImportScope {
    pub extract_id: i32,
    pub(super) negative_id_offset: i64,
    /// The declared bounds, or else those of the data.
    pub(super) bounds: Bounds,
    /// Other extracts that have data in the same cells.
    pub(super) overlapping_extract_ids: Vec<i32>,
}

impl ImportScope {
    /// Makes an id unique across files: editors number new objects from -1 in every file.
    pub fn map_id(&self, id: i64) -> i64 {
        if id < 0 {
            id.saturating_sub(self.negative_id_offset)
        } else {
            id
        }
    }

    /// The stored id of `element`, such as `osm:w123`.
    pub fn format_id(&self, element: ElementId) -> String {
        let id = self.map_id(element.id);
        ElementId { id, ..element }.to_string()
    }

    pub fn build_key(&self, element: ElementId, is_clipped: bool) -> RowKey {
        RowKey {
            id: self.format_id(element),
            is_clipped,
        }
    }

    /// Deletes the rows of `table` that are gone or that `keys` replace. The caller then inserts
    /// all its rows except those whose ids are returned.
    pub async fn delete_outdated_rows(
        &self,
        connection: &mut PgConnection,
        table: &'static str,
        keys: &[RowKey],
    ) -> Result<FxHashSet<String>, sqlx::Error> {
        let changes = self.plan_changes(connection, table, keys).await?;
        let ids = [changes.removed, changes.replaced].concat();
        sqlx::query(AssertSqlSafe(format!(
            "DELETE FROM {table} WHERE id = ANY($1)"
        )))
        .bind(ids)
        .persistent(false)
        .execute(connection)
        .await?;
        Ok(changes.retained)
    }

    pub(super) async fn plan_changes(
        &self,
        connection: &mut PgConnection,
        table: &'static str,
        keys: &[RowKey],
    ) -> Result<TableChanges, sqlx::Error> {
        let stored_rows: Vec<StoredRow> = sqlx::query_as(AssertSqlSafe(format!(
            "SELECT id, extract_id, lat, lon, is_clipped FROM {table}
             WHERE id = ANY($1) OR extract_id = $2
                OR (extract_id = ANY($3) AND lat BETWEEN $4 AND $5)"
        )))
        .bind(keys.iter().map(|key| key.id.as_str()).collect::<Vec<_>>())
        .bind(self.extract_id)
        .bind(&self.overlapping_extract_ids)
        .bind(self.bounds.south)
        .bind(self.bounds.north)
        // A cached generic plan would search the array of ids linearly for each row.
        .persistent(false)
        .fetch_all(connection)
        .await?;
        Ok(self.compare_rows(stored_rows, keys))
    }

    fn compare_rows(&self, stored_rows: Vec<StoredRow>, keys: &[RowKey]) -> TableChanges {
        let keys_by_id: FxHashMap<&str, &RowKey> =
            keys.iter().map(|key| (key.id.as_str(), key)).collect();

        // Per cell, the stored rows that the file has minus those that it lacks.
        let mut balances: FxHashMap<Cell, i64> = FxHashMap::default();
        for row in &stored_rows {
            if self.bounds.contains(row.to_coord()) {
                let is_present = keys_by_id.contains_key(row.id.as_str());
                *balances
                    .entry(Cell::containing(row.to_coord()))
                    .or_default() += if is_present { 1 } else { -1 };
            }
        }
        let is_file_complete_at = |coord: Coord| {
            self.bounds.contains(coord)
                && Cell::containing(coord)
                    .list_neighborhood()
                    .all(|cell| balances.get(&cell).is_none_or(|&balance| balance > 0))
        };

        let mut changes = TableChanges::default();
        for row in stored_rows {
            let is_own_row = row.extract_id == self.extract_id;
            match keys_by_id.get(row.id.as_str()) {
                Some(key) if key.is_clipped && !row.is_clipped => {
                    changes.retained.insert(row.id);
                }
                Some(_) => changes.replaced.push(row.id),
                None if is_own_row || is_file_complete_at(row.to_coord()) => {
                    changes.removed.push(row.id);
                }
                None => {}
            }
        }
        changes
    }
}
