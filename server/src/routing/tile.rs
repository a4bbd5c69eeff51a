//! Overlapping square tiles, each of which gets a self-contained graph.
//!
//! A walk is searched in the tile whose core contains its midpoint. The margin around the core
//! leaves room for both ends and for detours, so a search never has to join graphs.

use geo::{Coord, Rect};

use crate::projection::{METERS_PER_DEGREE, Projection, wrap_degrees};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub struct TileSize {
    core_m: u32,
    margin_m: u32,
}

impl TileSize {
    /// In the order that a route request tries them.
    pub const FOR_ROUTES: [Self; 3] = [
        Self {
            core_m: 4_000,
            margin_m: 2_000,
        },
        Self {
            core_m: 8_000,
            margin_m: 4_000,
        },
        Self {
            core_m: 6_000,
            margin_m: 10_000,
        },
    ];
    pub const FOR_FEATURE_POINTS: Self = Self {
        core_m: 8_000,
        margin_m: 700,
    };

    fn get_row_height_deg(self) -> f64 {
        f64::from(self.core_m) / METERS_PER_DEGREE
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub struct Tile {
    size: TileSize,
    row: i32,
    column: i32,
}

impl Tile {
    /// Returns the tile whose core contains `position`, in degrees.
    #[expect(
        clippy::cast_possible_truncation,
        reason = "rows and columns are below 20,000"
    )]
    pub fn containing(position: Coord, size: TileSize) -> Self {
        let row = (position.y / size.get_row_height_deg()).floor() as i32;
        let first_in_row = Self {
            size,
            row,
            column: 0,
        };
        let column = (position.x / first_in_row.get_column_width_deg()).floor() as i32;
        Self { size, row, column }
    }

    pub fn get_projection(self) -> Projection {
        Projection::new(self.get_center())
    }

    /// Returns the distance from a projected point to the outer border; negative outside.
    pub fn measure_clearance(self, point: Coord) -> f64 {
        self.get_half_width_m() - point.x.abs().max(point.y.abs())
    }

    /// Returns the extent in degrees, margin included. Its longitudes can exceed ±180°.
    pub fn get_bounds(self) -> Rect {
        let scale = self.get_half_width_m() / f64::from(self.size.core_m);
        let half_size = Coord {
            x: self.get_column_width_deg(),
            y: self.size.get_row_height_deg(),
        } * scale;
        Rect::new(self.get_center() - half_size, self.get_center() + half_size)
    }

    fn get_center(self) -> Coord {
        Coord {
            x: wrap_degrees((f64::from(self.column) + 0.5) * self.get_column_width_deg()),
            y: self.get_center_lat(),
        }
    }

    fn get_half_width_m(self) -> f64 {
        f64::from(self.size.core_m / 2 + self.size.margin_m)
    }

    fn get_center_lat(self) -> f64 {
        (f64::from(self.row) + 0.5) * self.size.get_row_height_deg()
    }

    /// Columns widen towards the poles, so that a core is square on the ground.
    fn get_column_width_deg(self) -> f64 {
        self.size.get_row_height_deg() / self.get_center_lat().to_radians().cos()
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn a_position_is_at_least_the_margin_from_the_border(x in -180.0..=180.0, y in -85.0..=85.0) {
            for size in TileSize::FOR_ROUTES {
                let tile = Tile::containing(Coord { x, y }, size);
                let clearance_m = tile.measure_clearance(tile.get_projection().project(Coord { x, y }));
                prop_assert!(clearance_m >= f64::from(size.margin_m) - 0.01);
            }
        }
    }
}
