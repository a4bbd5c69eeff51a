//! Adds the outline of a walkable area to the graph, and the straight crossings of it.

use geo::{Coord, LineString, Polygon, Winding};
use rstar::primitives::{GeomWithData, Rectangle};
use rstar::{AABB, RTree};
use rustc_hash::FxHashMap;

use super::builder::{GraphBuilder, project_line};
use super::surface::{OUTLINE_TOLERANCE_M, Surface, Waypoint};
use super::{Area, IndexedSegment, NameId, VertexId};
use crate::osm::Position;
use crate::routing::feature::{WalkArea, WayKind};
use crate::routing::plane::measure_turn;

/// Crossings grow with the square of this count. The outline stays walkable beyond it.
const MAX_WAYPOINT_COUNT: usize = 250;

pub fn count_outline_uses(areas: &[&WalkArea]) -> FxHashMap<Position, u32> {
    let mut use_counts = FxHashMap::default();
    for ring in areas.iter().flat_map(|area| &area.rings) {
        for &position in ring.iter().skip(1) {
            *use_counts.entry(position).or_default() += 1;
        }
    }
    use_counts
}

/// Returns `None` for a square that carries traffic, which is walked along its ways only.
pub fn add_area<'a>(
    builder: &mut GraphBuilder<'a>,
    area: &'a WalkArea,
    segments: &mut RTree<IndexedSegment>,
    barriers: &RTree<geo::Line>,
) -> Option<GeomWithData<Rectangle<Coord>, Area>> {
    let rings: Vec<LineString> = area
        .rings
        .iter()
        .map(|ring| project_line(builder.projection, ring))
        .collect();
    let (exterior, holes) = rings.split_first()?;
    let envelope = AABB::from_points(&exterior.0);
    let surface = Surface::new(Polygon::new(exterior.clone(), holes.to_vec()), barriers);

    let mut waypoints = Vec::new();
    for segment in segments.locate_in_envelope_intersecting(envelope) {
        let edge = &builder.edges[segment.data.0 as usize];
        if edge.profile.layer != area.profile.layer || edge.profile.kind.is_area() {
            continue;
        }
        if (area.profile.kind, edge.profile.kind) == (WayKind::Square, WayKind::MainRoad)
            && surface.overlaps(geo::Line::new(segment.geom().from, segment.geom().to))
        {
            return None;
        }
        for vertex_id in [edge.start, edge.end] {
            let position = builder.positions[vertex_id as usize];
            if !builder.blocked_vertex_ids.contains(&vertex_id) && surface.contains(position) {
                waypoints.push(Waypoint {
                    vertex_id,
                    position,
                    corner_neighbors: None,
                });
            }
        }
    }

    let name_id = builder.intern_name(area.name.as_deref());
    for (ring_index, ring) in rings.iter().enumerate() {
        let outline = Outline {
            area,
            name_id,
            ring_index,
            ring,
        };
        waypoints.extend(outline.add_to(builder, segments));
    }
    // Of two entries for a vertex, and of too many waypoints, corners are dropped first.
    waypoints.sort_by_key(|waypoint| (waypoint.vertex_id, waypoint.corner_neighbors.is_some()));
    waypoints.dedup_by_key(|waypoint| waypoint.vertex_id);
    waypoints.sort_by_key(|waypoint| waypoint.corner_neighbors.is_some());
    waypoints.truncate(MAX_WAYPOINT_COUNT);

    for (first, second) in surface.find_crossings(&waypoints) {
        builder.add_edge(
            (first.vertex_id, second.vertex_id),
            &[first.position, second.position],
            area.profile,
            name_id,
        );
    }
    let margin = Coord {
        x: OUTLINE_TOLERANCE_M,
        y: OUTLINE_TOLERANCE_M,
    };
    let bounds = Rectangle::from_corners(envelope.lower() - margin, envelope.upper() + margin);
    Some(GeomWithData::new(
        bounds,
        Area {
            surface,
            profile: area.profile,
            name_id,
            waypoints,
        },
    ))
}

/// One projected ring of an area. Ring 0 is the exterior.
struct Outline<'a> {
    area: &'a WalkArea,
    name_id: Option<NameId>,
    ring_index: usize,
    ring: &'a LineString,
}

impl Outline<'_> {
    /// Adds the ring as edges between its waypoints, and returns those.
    fn add_to(
        &self,
        builder: &mut GraphBuilder,
        segments: &mut RTree<IndexedSegment>,
    ) -> Vec<Waypoint> {
        let points = &self.ring.0;
        let is_surface_on_left = self.ring.is_ccw() == (self.ring_index == 0);
        let mut waypoints = Vec::new();
        let mut splits: Vec<(usize, VertexId)> = Vec::new();
        for (index, position) in self.area.rings[self.ring_index]
            .iter()
            .enumerate()
            .take(points.len() - 1)
        {
            let point = points[index];
            let previous = points[index.checked_sub(1).unwrap_or(points.len() - 2)];
            let next = points[index + 1];
            // Any point of a pier can be the one that gets linked to the shore.
            let is_entrance = self.area.profile.kind.is_pier()
                || builder.outline_use_counts[position] > 1
                || builder.outline_vertex_ids.contains_key(position);
            // A shortest crossing bends only at corners that point into the surface.
            let is_corner =
                (measure_turn(point - previous, next - point) > 0.0) == is_surface_on_left;
            if is_entrance || is_corner || index == 0 {
                let known_id = builder.outline_vertex_ids.get(position).copied();
                let vertex_id = known_id.unwrap_or_else(|| builder.add_vertex(point));
                builder.outline_vertex_ids.insert(*position, vertex_id);
                splits.push((index, vertex_id));
                let corner_neighbors = (is_corner && !is_entrance).then_some([previous, next]);
                waypoints.push(Waypoint {
                    vertex_id,
                    position: point,
                    corner_neighbors,
                });
            }
        }
        splits.push((points.len() - 1, splits[0].1));
        for pair in splits.windows(2) {
            let edge_points = &points[pair[0].0..=pair[1].0];
            let edge_id = builder.add_edge(
                (pair[0].1, pair[1].1),
                edge_points,
                self.area.profile,
                self.name_id,
            );
            builder
                .list_segments(edge_id)
                .for_each(|segment| segments.insert(segment));
        }
        waypoints
    }
}
