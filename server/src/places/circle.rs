//! The area of a query.

use std::hash::{Hash, Hasher};

use geo::{Rect, coord};

use crate::{coordinate::Coordinate, projection::METERS_PER_DEGREE};

/// Has a valid centre and a finite, positive radius.
#[derive(Clone, Copy, PartialEq)]
pub struct Circle {
    pub center: Coordinate,
    pub radius_m: f64,
}

impl Eq for Circle {}

impl Hash for Circle {
    fn hash<H: Hasher>(&self, state: &mut H) {
        // Adding zero turns -0 into 0, which it equals.
        [self.center.lat, self.center.lon, self.radius_m]
            .map(|value| (value + 0.0).to_bits())
            .hash(state);
    }
}

impl Circle {
    /// The bounding box, whose longitudes can exceed ±180°.
    pub fn compute_bounds(&self) -> Rect {
        let Coordinate { lat, lon } = self.center;
        let half_height = self.radius_m / METERS_PER_DEGREE;
        let half_width = if lat.abs() + half_height >= 90.0 {
            180.0
        } else {
            (half_height.to_radians().sin() / lat.to_radians().cos())
                .asin()
                .to_degrees()
        };
        Rect::new(
            coord! { x: lon - half_width, y: lat - half_height },
            coord! { x: lon + half_width, y: lat + half_height },
        )
    }
}
