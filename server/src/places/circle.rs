//! The area of a query.

use std::hash::{Hash, Hasher};

use geo::{Destination, Distance, Euclidean, Haversine, MapCoords, Point, Polygon, Rect, coord};

use crate::{
    coordinate::Coordinate,
    projection::{METERS_PER_DEGREE, Projection},
};

/// An octagon encloses a circle if its corners are 1.083 radii from the centre.
const OCTAGON_RADIUS_RATIO: f64 = 1.09;
/// Bearings are undefined at a pole, so the octagon's centre stays 11 m away from it.
const MAX_OCTAGON_LAT: f64 = 89.9999;
const OCTAGON_MARGIN_M: f64 = 15.0;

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
    pub fn contains_point(&self, point: Coordinate) -> bool {
        Haversine.distance(Point::from(self.center), Point::from(point)) <= self.radius_m
    }

    pub fn intersects_polygon(&self, polygon: &Polygon) -> bool {
        let projection = Projection::new(Point::from(self.center).0);
        let projected = polygon.map_coords(|vertex| projection.project(vertex));
        Euclidean.distance(&Point::new(0.0, 0.0), &projected) <= self.radius_m
    }

    /// An octagon around the circle, as WKT.
    pub fn format_enclosing_polygon(&self) -> String {
        let center = Point::new(
            self.center.lon,
            self.center.lat.clamp(-MAX_OCTAGON_LAT, MAX_OCTAGON_LAT),
        );
        let radius_m = self.radius_m * OCTAGON_RADIUS_RATIO + OCTAGON_MARGIN_M;
        let corners =
            [0.0, 45.0, 90.0, 135.0, 180.0, 225.0, 270.0, 315.0, 0.0].map(|bearing_deg| {
                let corner = Haversine.destination(center, bearing_deg, radius_m);
                format!("{} {}", corner.x(), corner.y())
            });
        format!("POLYGON(({}))", corners.join(","))
    }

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
