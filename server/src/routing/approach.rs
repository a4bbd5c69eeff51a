//! The first and last stretch of a path, between a snapped point and the graph's vertices.

use geo::Coord;
use rustc_hash::FxHashMap;

use super::graph::{Graph, VertexId};
use super::plane::{measure_distance, measure_length};
use super::snap::{Anchor, EdgePoint, Snap, is_same_area};

/// How far from a point on an area a way across that area is looked for.
const MAX_WAY_DISTANCE_M: f64 = 20.0;

pub struct Approach {
    pub cost: u32,
    /// In walking order.
    pub points: Vec<Coord>,
}

/// An end of a path.
pub struct Terminal<'a> {
    graph: &'a Graph,
    snap: Snap<'a>,
    /// A way can leave an area without a node on its outline, so a point on an area also joins
    /// the nearest way across it.
    edge_point: Option<EdgePoint>,
}

impl<'a> Terminal<'a> {
    pub fn new(graph: &'a Graph, snap: Snap<'a>) -> Self {
        let edge_point = match snap.anchor {
            Anchor::Edge(edge_point) => Some(edge_point),
            Anchor::Area(area) => (graph
                .segments
                .nearest_neighbor_iter_with_distance_2(snap.point))
            .take_while(|&(_, distance_2)| distance_2 <= MAX_WAY_DISTANCE_M.powi(2))
            .find(|(segment, _)| {
                let profile = graph.get_edge(segment.data.0).profile;
                !profile.kind.is_area() && profile.layer == area.profile.layer
            })
            .map(|(segment, _)| EdgePoint::nearest_to(segment, snap.point))
            .filter(|edge_point| area.surface.can_cross(snap.point, edge_point.point)),
        };
        Self {
            graph,
            snap,
            edge_point,
        }
    }

    /// Returns the cheapest way to each adjacent vertex, or from it unless `is_departure`.
    pub fn list_approaches(&self, is_departure: bool) -> FxHashMap<VertexId, Approach> {
        let origin = self.snap.point;
        let mut outward_lines: Vec<(VertexId, Vec<Coord>)> = Vec::new();
        if let Anchor::Area(area) = self.snap.anchor {
            outward_lines.extend(
                area.list_visible_vertices(origin)
                    .map(|id| (id, vec![origin, self.graph.get_position(id)])),
            );
        }
        if let Some(EdgePoint {
            edge_id,
            point_index,
            point,
        }) = self.edge_point
        {
            let edge = self.graph.get_edge(edge_id);
            let (before, after) = self.graph.get_points(edge).split_at(point_index + 1);
            if edge.profile.direction.allows(!is_departure) {
                outward_lines.push((
                    edge.start,
                    [origin, point]
                        .iter()
                        .chain(before.iter().rev())
                        .copied()
                        .collect(),
                ));
            }
            if edge.profile.direction.allows(is_departure) {
                outward_lines.push((edge.end, [&[origin, point], after].concat()));
            }
        }
        let mut approaches: FxHashMap<VertexId, Approach> = FxHashMap::default();
        for (vertex_id, mut points) in outward_lines {
            if !is_departure {
                points.reverse();
            }
            let approach = self.build_approach(points);
            if approaches
                .get(&vertex_id)
                .is_none_or(|other| approach.cost < other.cost)
            {
                approaches.insert(vertex_id, approach);
            }
        }
        approaches
    }

    /// Returns the way to `goal` over one area or one edge, which passes no vertex.
    pub fn find_direct_approach(&self, goal: &Self) -> Option<Approach> {
        let ends = [self.snap.point, goal.snap.point];
        if let Anchor::Area(area) = self.snap.anchor
            && is_same_area(self.snap, goal.snap)
            && area.surface.can_cross(ends[0], ends[1])
        {
            return Some(self.build_approach(ends.to_vec()));
        }
        let (first, last) = self
            .edge_point
            .zip(goal.edge_point)
            .filter(|(first, last)| first.edge_id == last.edge_id)?;
        let edge = self.graph.get_edge(first.edge_id);
        let points = self.graph.get_points(edge);
        let get_offset = |end: EdgePoint| {
            (
                end.point_index,
                measure_distance(points[end.point_index], end.point),
            )
        };
        let is_forward = get_offset(first) <= get_offset(last);
        let mut line = vec![ends[0], first.point];
        if is_forward {
            line.extend(&points[first.point_index + 1..=last.point_index]);
        } else {
            line.extend(
                points[last.point_index + 1..=first.point_index]
                    .iter()
                    .rev(),
            );
        }
        line.extend([last.point, ends[1]]);
        edge.profile
            .direction
            .allows(is_forward)
            .then(|| self.build_approach(line))
    }

    fn build_approach(&self, points: Vec<Coord>) -> Approach {
        let profile = match self.snap.anchor {
            Anchor::Area(area) => area.profile,
            Anchor::Edge(edge_point) => self.graph.get_edge(edge_point.edge_id).profile,
        };
        Approach {
            cost: profile.compute_cost(measure_length(&points)),
            points,
        }
    }
}
