//! Where the server has map data, and the on-demand fill of areas where it has none.

mod grid;
mod job;
mod overpass;

use geo::Coord;
use rustc_hash::FxHashMap;
use sqlx::PgPool;

pub use self::grid::{Cell, Tile};
pub use self::job::TileJob;
use crate::http::rate_limit::Client;
use crate::state::AppState;

const RETRY_AFTER_SECONDS: u64 = 3;
/// One request starts the nearest tiles only. The client's next request starts further ones.
const MAX_JOBS_PER_REQUEST: usize = 9;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum CoverageStatus {
    /// `has_pending_tiles` is true while parts of the circle are still to be fetched.
    Covered {
        has_pending_tiles: bool,
    },
    Loading {
        retry_after_seconds: u64,
    },
    NotCovered,
}

struct TileToFetch {
    tile: Tile,
    /// Otherwise its data is merely old.
    is_missing: bool,
}

/// A circle is covered if `center` lies in or next to a cell with data. With Overpass
/// configured, this also starts fetching the circle's missing and outdated tiles.
///
/// Call it before reading the circle's data, which then includes every tile that is not pending.
pub async fn check_circle(
    state: &AppState,
    client: Client,
    center: Coord,
    radius_m: f64,
) -> Result<CoverageStatus, sqlx::Error> {
    let tiles = match state.config.overpass_url {
        Some(_) => {
            find_tiles_to_fetch(&state.pool, &Tile::list_nearest_first(center, radius_m)).await?
        }
        None => Vec::new(),
    };
    let has_pending_tiles = tiles.iter().any(|entry| entry.is_missing);
    let can_fetch = !tiles.is_empty() && !is_fill_suspended(&state.pool).await?;
    if can_fetch {
        enqueue_tiles(state, client, center, &tiles).await?;
    }

    Ok(if is_near_data(&state.pool, center).await? {
        CoverageStatus::Covered { has_pending_tiles }
    } else if has_pending_tiles && can_fetch {
        CoverageStatus::Loading {
            retry_after_seconds: RETRY_AFTER_SECONDS,
        }
    } else {
        CoverageStatus::NotCovered
    })
}

async fn is_near_data(pool: &PgPool, center: Coord) -> Result<bool, sqlx::Error> {
    let (columns, rows) = Cell::split_coordinates(Cell::containing(center).list_neighborhood());
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
             SELECT FROM coverage WHERE cell_x = ANY($1) AND cell_y = ANY($2)
           ) AS "exists!""#,
        &columns,
        &rows,
    )
    .fetch_one(pool)
    .await
}

/// Whether requests are paused for longer than a user would wait, as at the daily limit.
async fn is_fill_suspended(pool: &PgPool) -> Result<bool, sqlx::Error> {
    sqlx::query_scalar!(
        r#"SELECT paused_until > now() + interval '5 minutes' AS "is_suspended!" FROM overpass_usage"#
    )
    .fetch_one(pool)
    .await
}

/// Those of `tiles` with a cell that neither a file nor a recent fetch covers: the missing ones,
/// then the outdated ones, each in the order given.
async fn find_tiles_to_fetch(
    pool: &PgPool,
    tiles: &[Tile],
) -> Result<Vec<TileToFetch>, sqlx::Error> {
    let (columns, rows) = Cell::split_coordinates(tiles.iter().flat_map(|tile| tile.list_cells()));
    let is_current_by_cell: FxHashMap<Cell, bool> = sqlx::query!(
        r#"SELECT cell_x AS "x!", cell_y AS "y!",
                  bool_or(NOT is_on_demand OR imported_at > now() - interval '30 days') AS "is_current!"
           FROM unnest($1::integer[], $2::integer[]) AS cells (cell_x, cell_y)
           JOIN coverage USING (cell_x, cell_y)
           JOIN extracts ON id = extract_id
           GROUP BY cell_x, cell_y"#,
        &columns,
        &rows,
    )
    .fetch_all(pool)
    .await?
    .into_iter()
    .map(|row| (Cell { x: row.x, y: row.y }, row.is_current))
    .collect();

    let mut tiles_to_fetch: Vec<TileToFetch> = tiles
        .iter()
        .filter(|tile| {
            tile.list_cells()
                .any(|cell| is_current_by_cell.get(&cell) != Some(&true))
        })
        .map(|&tile| TileToFetch {
            tile,
            is_missing: tile
                .list_cells()
                .any(|cell| !is_current_by_cell.contains_key(&cell)),
        })
        .collect();
    tiles_to_fetch.sort_by_key(|entry| !entry.is_missing);
    Ok(tiles_to_fetch)
}

/// The nearer tile has the higher priority, so one user's first tile precedes another's outer ones.
async fn enqueue_tiles(
    state: &AppState,
    client: Client,
    center: Coord,
    tiles: &[TileToFetch],
) -> Result<(), sqlx::Error> {
    for entry in tiles.iter().take(MAX_JOBS_PER_REQUEST) {
        let job = TileJob(entry.tile);
        if !state.jobs.is_unfinished(&job).await? && !state.rate_limits.admit_upstream_job(client) {
            break;
        }
        let priority = if entry.is_missing {
            entry.tile.compute_priority(center)
        } else {
            0
        };
        state.jobs.enqueue(&job, priority).await?;
    }
    Ok(())
}
