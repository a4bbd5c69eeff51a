//! Stored geometry as the API's rings.

use std::iter;

use geo::{Area, Euclidean, Geometry, Length, LineString, Polygon};
use geozero::{ToGeo, wkb::Wkb};

use crate::coordinate::{Coordinate, LatLon};

/// About 1 m, to which outlines are simplified.
pub const COARSE_DECIMAL_COUNT: i32 = 5;
/// About 0.1 m.
pub const FINE_DECIMAL_COUNT: i32 = 6;
/// About 3 m. Coarse coordinates would distort a footprint that is narrower on average.
const MIN_COARSE_WIDTH_DEG: f64 = 3e-5;

/// Decodes the polygons of a WKB geometry. A point has none.
pub fn decode_polygons(wkb: &[u8]) -> Result<Vec<Polygon>, sqlx::Error> {
    Ok(
        match Wkb(wkb)
            .to_geo()
            .map_err(|error| sqlx::Error::Decode(error.into()))?
        {
            Geometry::Polygon(polygon) => vec![polygon],
            Geometry::MultiPolygon(polygons) => polygons.0,
            _ => Vec::new(),
        },
    )
}

/// Further digits would only enlarge the response.
pub fn round_coordinate(coordinate: Coordinate, decimal_count: i32) -> Coordinate {
    let scale = 10_f64.powi(decimal_count);
    Coordinate {
        lat: (coordinate.lat * scale).round() / scale,
        lon: (coordinate.lon * scale).round() / scale,
    }
}

pub fn convert_ring(ring: &LineString, decimal_count: i32) -> Vec<LatLon> {
    ring.coords()
        .map(|&coord| round_coordinate(coord.into(), decimal_count).into())
        .collect()
}

/// Lists a landmark's outer ring and holes.
pub fn convert_polygon(polygon: &Polygon) -> impl Iterator<Item = Vec<LatLon>> {
    let mean_width_deg = 2.0 * polygon.unsigned_area() / Euclidean.length(polygon.exterior());
    let decimal_count = if mean_width_deg < MIN_COARSE_WIDTH_DEG {
        FINE_DECIMAL_COUNT
    } else {
        COARSE_DECIMAL_COUNT
    };
    iter::once(polygon.exterior())
        .chain(polygon.interiors())
        .map(move |ring| convert_ring(ring, decimal_count))
}
