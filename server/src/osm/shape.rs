//! Geometry assembled from nodes, ways and relations.
//!
//! Coordinates are degrees with the longitude in `x`. Longitudes are continuous within one shape,
//! so a shape across the antimeridian extends beyond ±180°.

use geo::{Coord, CoordsIter, LineString, MultiLineString, MultiPolygon, Point, Polygon};
use rustc_hash::FxHashSet;

use super::rings::{Ring, bridge_gaps, join_paths, nest_rings};
use super::{ElementType, Member, OsmData, Position, Relation, Way};

#[derive(Debug, Clone)]
pub enum Shape {
    Point(Point),
    Line(MultiLineString),
    Area(MultiPolygon),
}

impl Shape {
    pub fn list_coords(&self) -> Box<dyn Iterator<Item = Coord> + '_> {
        match self {
            Self::Point(point) => Box::new(point.coords_iter()),
            Self::Line(lines) => Box::new(lines.coords_iter()),
            Self::Area(polygons) => Box::new(polygons.coords_iter()),
        }
    }
}

/// A geometry, and whether the extract lacked some of its nodes or members.
#[derive(Debug, Clone)]
pub struct Assembled<G> {
    pub geometry: G,
    pub is_clipped: bool,
}

impl<G> Assembled<G> {
    pub fn map<H>(self, convert: impl FnOnce(G) -> H) -> Assembled<H> {
        Assembled {
            geometry: convert(self.geometry),
            is_clipped: self.is_clipped,
        }
    }
}

/// Shifts the longitude of `coord` by whole turns to within 180° of `reference_lon`.
pub fn unwrap_longitude(coord: Coord, reference_lon: f64) -> Coord {
    Coord {
        x: coord.x - ((coord.x - reference_lon) / 360.0).round() * 360.0,
        y: coord.y,
    }
}

/// Shifts the longitude of `coord` into [-180°, 180°].
pub fn normalize_longitude(coord: Coord) -> Coord {
    unwrap_longitude(coord, 0.0)
}

impl OsmData {
    /// The nodes of `way` that the extract holds, or `None` if they are fewer than two.
    pub fn assemble_line(&self, way: &Way) -> Option<Assembled<LineString>> {
        let positions = self.find_positions(way);
        let reference_lon = positions.geometry.first()?.to_coord().x;
        (positions.geometry.len() > 1).then(|| positions.map(|p| to_line(&p, reference_lon)))
    }

    /// The polygon that `way` outlines, or `None` if it encloses nothing.
    pub fn assemble_polygon(&self, way: &Way) -> Option<Assembled<Polygon>> {
        let polygon = self
            .assemble_line(way)?
            .map(|line| Polygon::new(line, Vec::new()));
        is_ring(polygon.geometry.exterior()).then_some(polygon)
    }

    /// Joins the member ways of `relation` into polygons, the largest first.
    ///
    /// Nesting decides which rings are holes, because roles are often missing or wrong. A ring
    /// with a gap is closed by a straight line, unless the extract lacks most of the members.
    pub fn assemble_multipolygon(&self, relation: &Relation) -> Option<Assembled<MultiPolygon>> {
        let mut members: Vec<&Member> = relation
            .members
            .iter()
            .filter(|member| member.element.element_type == ElementType::Way)
            .filter(|member| matches!(&*member.role, "outer" | "inner" | ""))
            .collect();
        members.sort_unstable_by_key(|member| member.element.id);
        members.dedup_by_key(|member| member.element.id);

        let mut is_clipped = false;
        let mut paths = Vec::new();
        let mut outer_positions = FxHashSet::default();
        for member in &members {
            let path = self
                .find_way(member.element.id)
                .map(|way| self.find_positions(way));
            is_clipped |= path.as_ref().is_none_or(|path| path.is_clipped);
            if let Some(path) = path.map(|path| path.geometry).filter(|path| path.len() > 1) {
                if &*member.role != "inner" {
                    outer_positions.extend([path[0], path[path.len() - 1]]);
                }
                paths.push(path);
            }
        }

        let reference_lon = paths.first()?.first()?.to_coord().x;
        let has_most_members = paths.len() * 2 >= members.len();
        let (mut rings, open_chains): (Vec<_>, Vec<_>) = join_paths(paths)
            .into_iter()
            .partition(|chain| chain.first() == chain.last());
        if has_most_members {
            rings.extend(bridge_gaps(open_chains));
        }
        let rings = rings.into_iter().map(|ring| Ring {
            polygon: Polygon::new(to_line(&ring, reference_lon), Vec::new()),
            // A hole whose outer ring the extract lacks must not pass for the area itself.
            can_be_outer: !is_clipped || outer_positions.contains(&ring[0]),
        });
        let geometry = nest_rings(
            rings
                .filter(|ring| is_ring(ring.polygon.exterior()))
                .collect(),
        );
        (!geometry.0.is_empty()).then_some(Assembled {
            geometry,
            is_clipped,
        })
    }

    fn find_positions(&self, way: &Way) -> Assembled<Vec<Position>> {
        let mut positions = Vec::with_capacity(way.node_ids.len());
        positions.extend(way.node_ids.iter().filter_map(|&id| self.find_position(id)));
        let is_clipped = positions.len() < way.node_ids.len();
        positions.dedup();
        Assembled {
            geometry: positions,
            is_clipped,
        }
    }
}

fn to_line(positions: &[Position], reference_lon: f64) -> LineString {
    positions
        .iter()
        .map(|position| unwrap_longitude(position.to_coord(), reference_lon))
        .collect()
}

fn is_ring(line: &LineString) -> bool {
    line.0.len() > 3
}
