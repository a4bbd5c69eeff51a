//! The fixed grid on which coverage is recorded.

use geo::Coord;

const CELLS_PER_DEGREE: i32 = 100;
const COLUMN_COUNT: i32 = 360 * CELLS_PER_DEGREE;
const ROW_COUNT: i32 = 180 * CELLS_PER_DEGREE;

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

    /// This cell and the eight around it.
    pub fn list_neighborhood(self) -> impl Iterator<Item = Self> {
        (-1..=1).flat_map(move |dx| (-1..=1).map(move |dy| Self::new(self.x + dx, self.y + dy)))
    }
}
