//! Geometry assembled from nodes, ways and relations.
//!
//! Coordinates are degrees with the longitude in `x`. Longitudes are continuous within one shape,
//! so a shape across the antimeridian extends beyond ±180°.

use geo::{Area, Contains, CoordsIter, InteriorPoint};
use geo::{Coord, LineString, MultiLineString, MultiPolygon, Point, Polygon};
use rustc_hash::FxHashMap;

use super::{ElementType, OsmData, Position, Relation, Way};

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
        let mut way_ids: Vec<i64> = relation
            .members
            .iter()
            .filter(|member| member.element.element_type == ElementType::Way)
            .filter(|member| matches!(&*member.role, "outer" | "inner" | ""))
            .map(|member| member.element.id)
            .collect();
        way_ids.sort_unstable();
        way_ids.dedup();

        let mut is_clipped = false;
        let mut paths = Vec::new();
        for &way_id in &way_ids {
            let path = self.find_way(way_id).map(|way| self.find_positions(way));
            is_clipped |= path.as_ref().is_none_or(|path| path.is_clipped);
            paths.extend(path.map(|path| path.geometry).filter(|path| path.len() > 1));
        }

        let reference_lon = paths.first()?.first()?.to_coord().x;
        let has_most_members = paths.len() * 2 >= way_ids.len();
        let (mut rings, open_chains): (Vec<_>, Vec<_>) = join_paths(paths)
            .into_iter()
            .partition(|chain| chain.first() == chain.last());
        if has_most_members {
            rings.extend(bridge_gaps(open_chains));
        }
        let rings = rings
            .into_iter()
            .map(|ring| Polygon::new(to_line(&ring, reference_lon), Vec::new()))
            .filter(|ring| is_ring(ring.exterior()));
        let geometry = nest_rings(rings.collect());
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

/// Concatenates paths that share an endpoint.
fn join_paths(paths: Vec<Vec<Position>>) -> Vec<Vec<Position>> {
    let mut indexes_by_endpoint: FxHashMap<Position, Vec<usize>> = FxHashMap::default();
    for (index, path) in paths.iter().enumerate() {
        if path.first() != path.last() {
            for endpoint in [path[0], path[path.len() - 1]] {
                indexes_by_endpoint.entry(endpoint).or_default().push(index);
            }
        }
    }

    let mut unused: Vec<Option<Vec<Position>>> = paths.into_iter().map(Some).collect();
    let mut chains = Vec::new();
    for index in 0..unused.len() {
        let Some(mut chain) = unused[index].take() else {
            continue;
        };
        for _direction in 0..2 {
            while chain.first() != chain.last() {
                let end = chain[chain.len() - 1];
                let neighbors = &indexes_by_endpoint[&end];
                let Some(mut next) = neighbors.iter().find_map(|&index| unused[index].take())
                else {
                    break;
                };
                if next[0] != end {
                    next.reverse();
                }
                chain.extend(&next[1..]);
            }
            chain.reverse();
        }
        chains.push(chain);
    }
    chains
}

/// Extends each chain by the nearest other chain until its own start is nearer.
fn bridge_gaps(mut chains: Vec<Vec<Position>>) -> Vec<Vec<Position>> {
    let mut rings = Vec::new();
    while let Some(mut ring) = chains.pop() {
        loop {
            let end = ring[ring.len() - 1].to_coord();
            let measure_gap = |position: Position| {
                let offset = unwrap_longitude(position.to_coord(), end.x) - end;
                offset.x.hypot(offset.y)
            };
            let nearest = chains
                .iter()
                .enumerate()
                .flat_map(|(index, chain)| {
                    [
                        (measure_gap(chain[0]), index, false),
                        (measure_gap(chain[chain.len() - 1]), index, true),
                    ]
                })
                .min_by(|a, b| a.0.total_cmp(&b.0))
                .filter(|&(gap, ..)| gap < measure_gap(ring[0]));
            let Some((_, index, is_reversed)) = nearest else {
                break;
            };
            let mut next = chains.swap_remove(index);
            if is_reversed {
                next.reverse();
            }
            ring.extend(next);
        }
        rings.push(ring);
    }
    rings
}

fn nest_rings(mut rings: Vec<Polygon>) -> MultiPolygon {
    rings.sort_by_cached_key(|ring| std::cmp::Reverse(ring.unsigned_area().to_bits()));
    let mut polygons: Vec<Polygon> = Vec::new();
    for ring in rings {
        let parent = (!polygons.is_empty())
            .then(|| ring.interior_point())
            .flatten()
            .and_then(|point| polygons.iter_mut().find(|parent| parent.contains(&point)));
        match parent {
            Some(parent) => parent.interiors_push(ring.into_inner().0),
            None => polygons.push(ring),
        }
    }
    MultiPolygon(polygons)
}
