//! Turns a mapped shape into the simplified, valid polygons that the API serves.

use std::cmp::Reverse;

use geo::algorithm::buffer::{BufferStyle, LineCap, LineJoin};
use geo::{
    Area, BooleanOps, Buffer, Centroid, Contains, Coord, Euclidean, Geometry, InteriorPoint,
    Length, MapCoords, MultiLineString, MultiPolygon, Polygon, Simplify, Validation, unary_union,
};

use crate::osm::{Shape, normalize_longitude, unwrap_longitude};
use crate::projection::Projection;

pub const SIMPLIFICATION_TOLERANCE_M: f64 = 1.0;
/// The tolerance for a wall or a plinth is less than a metre, and for a national park more.
const THIN_SHAPE_TOLERANCE_RATIO: f64 = 1.0 / 6.0;
const LARGE_SHAPE_TOLERANCE_RATIO: f64 = 1.0 / 500.0;
/// A park along a canal or a trail is thin, yet at 1 m it has as many vertices as a thousand places.
const LONG_PERIMETER_M: f64 = 100_000.0;
const LONG_SHAPE_TOLERANCE_M: f64 = 5.0;
const MIN_POLYGON_AREA_M2: f64 = 0.1;

pub struct Footprint {
    /// `None` for a node, and for an outline that encloses nothing.
    pub polygons: Option<MultiPolygon>,
    pub center: Coord,
    pub area_m2: f64,
}

pub fn build_footprint(shape: &Shape, line_width_m: f64) -> Footprint {
    let origin = get_first_coord(shape);
    let projection = Projection::new(origin);
    let mut polygons = match project_shape(shape, &projection) {
        Geometry::MultiLineString(lines) => simplify_polygons(&widen_lines(&lines, line_width_m)),
        Geometry::MultiPolygon(polygons) => simplify_polygons(&polygons),
        _ => Vec::new(),
    };
    polygons.retain(|polygon| polygon.unsigned_area() >= MIN_POLYGON_AREA_M2);
    polygons.sort_by_cached_key(|polygon| Reverse(polygon.unsigned_area().to_bits()));

    let Some(center) = polygons.first().and_then(find_center) else {
        return Footprint {
            polygons: None,
            center: normalize_longitude(origin),
            area_m2: 0.0,
        };
    };
    let polygons = MultiPolygon(polygons);
    Footprint {
        center: projection.unproject(center),
        area_m2: polygons.unsigned_area(),
        polygons: Some(polygons.map_coords(|coord| projection.unproject(coord))),
    }
}

pub fn project_shape(shape: &Shape, projection: &Projection) -> Geometry {
    let project = |coord| projection.project(coord);
    match shape {
        Shape::Point(point) => point.map_coords(project).into(),
        Shape::Line(lines) => lines.map_coords(project).into(),
        Shape::Area(polygons) => polygons.map_coords(project).into(),
    }
}

/// Joins shapes that may overlap into one area. Lines become strips of `line_width_m`.
pub fn unite_shapes(shapes: &[Shape], line_width_m: f64) -> Option<MultiPolygon> {
    let origin = get_first_coord(shapes.first()?);
    let projection = Projection::new(origin);
    let parts: Vec<MultiPolygon> = shapes
        .iter()
        .filter_map(|shape| match project_shape(shape, &projection) {
            Geometry::MultiLineString(lines) => Some(widen_lines(&lines, line_width_m)),
            Geometry::MultiPolygon(polygons) => Some(repair_polygons(&polygons)),
            _ => None,
        })
        .collect();
    let union = unary_union(&parts)
        .map_coords(|coord| unwrap_longitude(projection.unproject(coord), origin.x));
    (!union.0.is_empty()).then_some(union)
}

fn get_first_coord(shape: &Shape) -> Coord {
    shape.list_coords().next().unwrap_or_default()
}

fn widen_lines(lines: &MultiLineString, width_m: f64) -> MultiPolygon {
    let style = BufferStyle::new(width_m / 2.0)
        .line_cap(LineCap::Square)
        .line_join(LineJoin::Bevel);
    lines.buffer_with_style(style)
}

fn simplify_polygons(polygons: &MultiPolygon) -> Vec<Polygon> {
    let perimeter_m: f64 = polygons
        .iter()
        .map(|polygon| Euclidean.length(polygon.exterior()))
        .sum();
    let base_tolerance_m = if perimeter_m < LONG_PERIMETER_M {
        SIMPLIFICATION_TOLERANCE_M
    } else {
        LONG_SHAPE_TOLERANCE_M
    };
    let simplified: MultiPolygon = polygons
        .iter()
        .map(|polygon| polygon.simplify(choose_tolerance_m(polygon, base_tolerance_m)))
        .collect();
    // The validity check is quadratic, and the repair is not.
    let is_small_and_valid = matches!(&simplified.0[..],
        [polygon] if polygon.exterior().0.len() < 50 && polygon.is_valid());
    if is_small_and_valid {
        simplified.0
    } else {
        repair_polygons(&simplified).0
    }
}

fn choose_tolerance_m(polygon: &Polygon, base_tolerance_m: f64) -> f64 {
    let perimeter_m = Euclidean.length(polygon.exterior());
    let thickness_m = 2.0 * polygon.unsigned_area() / perimeter_m.max(f64::EPSILON);
    (thickness_m * THIN_SHAPE_TOLERANCE_RATIO)
        .min(base_tolerance_m)
        .max(thickness_m * LARGE_SHAPE_TOLERANCE_RATIO)
}

/// Resolves self-intersections by the even-odd rule.
fn repair_polygons(polygons: &MultiPolygon) -> MultiPolygon {
    polygons.union(&MultiPolygon::empty())
}

/// The centroid, unless a courtyard or a concave outline puts it outside.
fn find_center(polygon: &Polygon) -> Option<Coord> {
    let centroid = polygon.centroid().filter(|point| polygon.contains(point));
    Some(centroid.or_else(|| polygon.interior_point())?.0)
}
