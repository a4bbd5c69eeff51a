//! Recognises a file as a newer version of a stored extract, and records the extract's coverage.

use rustc_hash::FxHashSet;
use sqlx::PgConnection;

use super::ImportScope;
use crate::coverage::Cell;
use crate::osm::{Bounds, ElementId};

/// Publishers adjust a region's outline now and then.
const BOUNDS_TOLERANCE_RATIO: f64 = 0.01;
/// Far above any id that an editor assigns.
const NEGATIVE_ID_RANGE: i64 = 1_000_000_000_000;

/// What tells one region's data from another's.
pub struct ExtractIdentity {
    pub is_on_demand: bool,
    pub declared_bounds: Option<Bounds>,
    /// The declared bounds, or else those of the nodes.
    pub bounds: Bounds,
    pub cells: FxHashSet<Cell>,
    /// The id and name of each place.
    pub places: Vec<(ElementId, String)>,
    pub has_negative_ids: bool,
}

struct StoredExtract {
    id: i32,
    bounds: Option<Vec<f64>>,
    is_on_demand: bool,
    shared_cell_count: i64,
    cell_count: i64,
}

/// The caller holds the import lock.
pub async fn register_extract(
    connection: &mut PgConnection,
    file: &ExtractIdentity,
) -> Result<ImportScope, sqlx::Error> {
    let neighbors = find_neighbors(connection, &file.cells).await?;
    let mut predecessor = None;
    for extract in &neighbors {
        if extract.is_on_demand == file.is_on_demand
            && is_same_region(connection, extract, file).await?
        {
            predecessor = Some(extract);
            break;
        }
    }

    let bounds_array = file.declared_bounds.map(|bounds| to_array(bounds).to_vec());
    let extract_id = match predecessor {
        Some(extract) => extract.id,
        None => {
            sqlx::query_scalar!(
                "INSERT INTO extracts (is_on_demand) VALUES ($1) RETURNING id",
                file.is_on_demand
            )
            .fetch_one(&mut *connection)
            .await?
        }
    };
    // The first file with negative ids keeps them. Each further one gets a range of its own.
    let negative_id_offset = sqlx::query_scalar!(
        "UPDATE extracts
         SET bounds = $2, imported_at = now(), dataset_version = (SELECT version FROM dataset_version),
             negative_id_offset = CASE WHEN $3 THEN coalesce(
                 negative_id_offset, (SELECT max(negative_id_offset) + $4 FROM extracts), 0
             ) ELSE negative_id_offset END
         WHERE id = $1
         RETURNING negative_id_offset",
        extract_id,
        bounds_array.as_deref(),
        file.has_negative_ids,
        NEGATIVE_ID_RANGE,
    )
    .fetch_one(&mut *connection)
    .await?;
    replace_coverage(connection, extract_id, &file.cells).await?;

    Ok(ImportScope {
        extract_id,
        negative_id_offset: negative_id_offset.unwrap_or_default(),
        bounds: file.bounds,
        overlapping_extract_ids: neighbors
            .iter()
            // Comparing one tile with all the rows of a country would cost more than fetching it.
            .filter(|extract| {
                extract.id != extract_id && (extract.is_on_demand || !file.is_on_demand)
            })
            .map(|extract| extract.id)
            .collect(),
    })
}

/// The stored extracts with data in or next to `cells`, the most recent first.
async fn find_neighbors(
    connection: &mut PgConnection,
    cells: &FxHashSet<Cell>,
) -> Result<Vec<StoredExtract>, sqlx::Error> {
    let neighborhood: FxHashSet<Cell> = cells.iter().flat_map(|c| c.list_neighborhood()).collect();
    let (columns, rows) = Cell::split_coordinates(neighborhood);
    sqlx::query_as!(
        StoredExtract,
        r#"SELECT id, bounds, is_on_demand, count(*) AS "shared_cell_count!",
                  (SELECT count(*) FROM coverage WHERE extract_id = id) AS "cell_count!"
           FROM unnest($1::integer[], $2::integer[]) AS cells (cell_x, cell_y)
           JOIN coverage USING (cell_x, cell_y)
           JOIN extracts ON id = extract_id
           GROUP BY id
           ORDER BY imported_at DESC"#,
        &columns,
        &rows,
    )
    .fetch_all(connection)
    .await
}

/// A file name says nothing: every export is `map.osm`, and dated downloads all differ.
async fn is_same_region(
    connection: &mut PgConnection,
    extract: &StoredExtract,
    file: &ExtractIdentity,
) -> Result<bool, sqlx::Error> {
    if extract.shared_cell_count * 2 < extract.cell_count {
        return Ok(false);
    }
    let bounds_pair = extract.bounds.as_deref().zip(file.declared_bounds);
    if bounds_pair.is_some_and(|(stored, declared)| has_same_bounds(stored, declared)) {
        return Ok(true);
    }
    if extract.is_on_demand {
        return Ok(false);
    }

    let names: Vec<&str> = file.places.iter().map(|(_, name)| name.as_str()).collect();
    let ids: Vec<String> = file
        .places
        .iter()
        .filter(|(element, _)| element.id > 0)
        .map(|(element, _)| element.to_string())
        .collect();
    let counts = sqlx::query!(
        r#"SELECT count(*) AS "stored!",
                  count(*) FILTER (WHERE is_shared) AS "shared!",
                  count(*) FILTER (WHERE is_drawn) AS "drawn!",
                  count(*) FILTER (WHERE is_drawn AND is_shared) AS "shared_drawn!"
           FROM (SELECT id LIKE 'osm:_-%' AS is_drawn,
                        id IN (SELECT unnest($2::text[]))
                            OR (id LIKE 'osm:_-%' AND name IN (SELECT unnest($3::text[]))) AS is_shared
                 FROM places WHERE extract_id = $1) AS stored"#,
        extract.id,
        &ids,
        &names as &[&str],
    )
    .fetch_one(connection)
    .await?;

    // Objects that were never uploaded exist only in versions of one working file.
    let is_same_working_file = counts.shared_drawn > 0 && counts.shared_drawn * 2 >= counts.drawn;
    // Without bounds to compare, the places must be nearly the same.
    let new_count = i64::try_from(file.places.len()).unwrap_or(i64::MAX);
    let missing_count = counts.stored - counts.shared;
    let has_same_places = counts.shared * 2 > new_count
        && missing_count <= counts.shared.min(2).max(counts.stored / 50);
    Ok(is_same_working_file || (bounds_pair.is_none() && has_same_places))
}

fn to_array(bounds: Bounds) -> [f64; 4] {
    [bounds.west, bounds.south, bounds.east, bounds.north]
}

fn has_same_bounds(stored: &[f64], declared: Bounds) -> bool {
    let tolerance_deg = (declared.north - declared.south) * BOUNDS_TOLERANCE_RATIO;
    std::iter::zip(stored, to_array(declared)).all(|(a, b)| (a - b).abs() <= tolerance_deg)
}

async fn replace_coverage(
    connection: &mut PgConnection,
    extract_id: i32,
    cells: &FxHashSet<Cell>,
) -> Result<(), sqlx::Error> {
    let (columns, rows) = Cell::split_coordinates(cells.iter().copied());
    sqlx::query!("DELETE FROM coverage WHERE extract_id = $1", extract_id)
        .execute(&mut *connection)
        .await?;
    sqlx::query!(
        "INSERT INTO coverage (cell_x, cell_y, extract_id)
         SELECT *, $3 FROM unnest($1::integer[], $2::integer[])",
        &columns,
        &rows,
        extract_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
