//! Conversion between degrees and a local plane in metres, with `x` east and `y` north.

use geo::Coord;

pub const METERS_PER_DEGREE: f64 = 111_195.08;

/// An equirectangular projection around `origin`, continuous across longitude 180°.
/// Within 15 km of an origin below latitude 60°, lengths are correct to 0.5%.
#[derive(Clone, Copy, Debug)]
pub struct Projection {
    origin: Coord,
    meters_per_lon_degree: f64,
}

impl Projection {
    pub fn new(origin: Coord) -> Self {
        Self {
            origin,
            meters_per_lon_degree: METERS_PER_DEGREE * origin.y.to_radians().cos(),
        }
    }

    pub fn project(&self, degrees: Coord) -> Coord {
        Coord {
            x: wrap_degrees(degrees.x - self.origin.x) * self.meters_per_lon_degree,
            y: (degrees.y - self.origin.y) * METERS_PER_DEGREE,
        }
    }

    /// The longitude of the result lies in [-180°, 180°].
    pub fn unproject(&self, meters: Coord) -> Coord {
        Coord {
            x: wrap_degrees(self.origin.x + meters.x / self.meters_per_lon_degree),
            y: self.origin.y + meters.y / METERS_PER_DEGREE,
        }
    }
}

/// Maps an angle to [-180°, 180°].
pub fn wrap_degrees(angle_deg: f64) -> f64 {
    if angle_deg.abs() <= 180.0 {
        angle_deg
    } else {
        (angle_deg + 180.0).rem_euclid(360.0) - 180.0
    }
}
