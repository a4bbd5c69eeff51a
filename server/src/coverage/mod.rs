//! Where the server has map data.

mod grid;

use geo::Coord;
use sqlx::PgPool;

pub use grid::{Cell, Tile};

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum CoverageStatus {
    /// `has_pending_tiles` is true while parts of the circle are still being fetched.
    Covered {
        has_pending_tiles: bool,
    },
    Loading {
        retry_after_seconds: u64,
    },
    NotCovered,
}

#[derive(Clone)]
pub struct Coverage {
    pool: PgPool,
}

impl Coverage {
    pub fn new(pool: PgPool) -> Self {
        Self { pool }
    }

    /// A circle is covered if `center` lies in or next to a cell with data.
    pub async fn check_circle(
        &self,
        center: Coord,
        _radius_m: f64,
    ) -> Result<CoverageStatus, sqlx::Error> {
        let (columns, rows): (Vec<i32>, Vec<i32>) = Cell::containing(center)
            .list_neighborhood()
            .map(|cell| (cell.x, cell.y))
            .unzip();
        let is_covered: bool = sqlx::query_scalar(
            "SELECT EXISTS (SELECT FROM coverage WHERE cell_x = ANY($1) AND cell_y = ANY($2))",
        )
        .bind(columns)
        .bind(rows)
        .fetch_one(&self.pool)
        .await?;
        Ok(if is_covered {
            CoverageStatus::Covered {
                has_pending_tiles: false,
            }
        } else {
            CoverageStatus::NotCovered
        })
    }
}
