//! The fixed grid on which coverage is recorded.

use geo::Coord;
use serde::{Deserialize, Serialize};

use crate::osm::Bounds;
use crate::projection::{METERS_PER_DEGREE, Projection};

const CELLS_PER_DEGREE: i32 = 100;
const COLUMN_COUNT: i32 = 360 * CELLS_PER_DEGREE;
const ROW_COUNT: i32 = 180 * CELLS_PER_DEGREE;
const CELLS_PER_TILE_SIDE: i32 = 2;
/// Tiles to each side of a circle's centre. They span the largest radius up to latitude 80°.
const MAX_TILE_REACH: i32 = 16;
const MAX_PRIORITY: i32 = 100;
/// Coarse, so that a stored priority says little about the position that caused it.
const PRIORITY_STEP_M: f64 = 500.0;

/// A cell of 0.01° by 0.01°, counted from longitude -180° and latitude -90°.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash)]
pub struct Cell {
    pub x: i32,
    pub y: i32,
}

impl Cell {
    #[expect(clippy::cast_possible_truncation, reason = "the grid fits in i32")]
    pub fn containing(coord: Coord) -> Self {
        let to_index = |degrees: f64| (degrees * f64::from(CELLS_PER_DEGREE)).floor() as i32;
        Self::new(to_index(coord.x + 180.0), to_index(coord.y + 90.0))
    }

    /// Wraps `x` around the antimeridian and clamps `y` at the poles.
    fn new(x: i32, y: i32) -> Self {
        Self {
            x: x.rem_euclid(COLUMN_COUNT),
            y: y.clamp(0, ROW_COUNT - 1),
        }
    }

    /// The `x` and the `y` of `cells`, as two arrays for SQL.
    pub fn split_coordinates(cells: impl IntoIterator<Item = Self>) -> (Vec<i32>, Vec<i32>) {
        cells.into_iter().map(|cell| (cell.x, cell.y)).unzip()
    }

    pub fn compute_area_km2(self) -> f64 {
        let side_km = METERS_PER_DEGREE / f64::from(CELLS_PER_DEGREE) / 1000.0;
        side_km * side_km * to_degrees(self.y - ROW_COUNT / 2).to_radians().cos()
    }

    /// This cell and the eight around it.
    pub fn list_neighborhood(self) -> impl Iterator<Item = Self> {
        (-1..=1).flat_map(move |dx| (-1..=1).map(move |dy| Self::new(self.x + dx, self.y + dy)))
    }
}

/// The unit of on-demand fetching: two cells by two, about 2.2 km from south to north.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub struct Tile {
    pub x: i32,
    pub y: i32,
}

impl Tile {
    /// The tiles that a circle touches.
    pub fn list_nearest_first(center: Coord, radius_m: f64) -> Vec<Self> {
        let cell = Cell::containing(center);
        let offsets = (-MAX_TILE_REACH..=MAX_TILE_REACH).map(|step| step * CELLS_PER_TILE_SIDE);
        let mut tiles: Vec<(f64, Self)> = offsets
            .clone()
            .flat_map(|dx| offsets.clone().map(move |dy| (cell.x + dx, cell.y + dy)))
            .filter(|(_, y)| (0..ROW_COUNT).contains(y))
            .map(|(x, y)| Self::containing(Cell::new(x, y)))
            .map(|tile| (tile.measure_distance_m(center), tile))
            .filter(|&(distance_m, _)| distance_m <= radius_m)
            .collect();
        tiles.sort_by(|a, b| a.0.total_cmp(&b.0));
        tiles.into_iter().map(|(_, tile)| tile).collect()
    }

    fn containing(cell: Cell) -> Self {
        Self {
            x: cell.x / CELLS_PER_TILE_SIDE,
            y: cell.y / CELLS_PER_TILE_SIDE,
        }
    }

    /// Positive, and highest for the tile that contains `center`.
    #[expect(clippy::cast_possible_truncation, reason = "the cast saturates")]
    pub fn compute_priority(self, center: Coord) -> i32 {
        let step_count = (self.measure_distance_m(center) / PRIORITY_STEP_M).ceil() as i32;
        (MAX_PRIORITY - step_count).max(1)
    }

    fn measure_distance_m(self, point: Coord) -> f64 {
        let bounds = self.get_bounds();
        let projection = Projection::new(point);
        let min = projection.project((bounds.west, bounds.south).into());
        let max = projection.project((bounds.east, bounds.north).into());
        let measure_gap = |min: f64, max: f64| min.max(-max).max(0.0);
        measure_gap(min.x, max.x).hypot(measure_gap(min.y, max.y))
    }

    pub fn list_cells(self) -> impl Iterator<Item = Cell> {
        let (x, y) = (self.x * CELLS_PER_TILE_SIDE, self.y * CELLS_PER_TILE_SIDE);
        (0..CELLS_PER_TILE_SIDE)
            .flat_map(move |dx| (0..CELLS_PER_TILE_SIDE).map(move |dy| Cell::new(x + dx, y + dy)))
    }

    pub fn get_bounds(self) -> Bounds {
        let x = self.x * CELLS_PER_TILE_SIDE - COLUMN_COUNT / 2;
        let y = self.y * CELLS_PER_TILE_SIDE - ROW_COUNT / 2;
        Bounds {
            west: to_degrees(x),
            south: to_degrees(y),
            east: to_degrees(x + CELLS_PER_TILE_SIDE),
            north: to_degrees(y + CELLS_PER_TILE_SIDE),
        }
    }
}

fn to_degrees(cell_count: i32) -> f64 {
    f64::from(cell_count) / f64::from(CELLS_PER_DEGREE)
}
