//! Names a sidewalk after the street beside it, since mappers leave sidewalks unnamed.

use geo::Coord;

use super::graph::{Graph, NameId};
use super::plane::{interpolate_along, measure_distance, measure_turn};

const MAX_PROBE_LENGTH_M: f64 = 50.0;
const MAX_SIDEWALK_OFFSET_M: f64 = 25.0;
const MAX_SIDEWALK_SKEW_DEG: f64 = 25.0;

/// The sidewalk is the first `length_m` of `points`.
pub fn find_parallel_street(graph: &Graph, points: &[Coord], length_m: f64) -> Option<NameId> {
    let end = interpolate_along(points[0], points, length_m.min(MAX_PROBE_LENGTH_M));
    let middle = interpolate_along(points[0], points, measure_distance(points[0], end) / 2.0);
    graph
        .segments
        .nearest_neighbor_iter_with_distance_2(middle)
        .take_while(|&(_, distance_2)| distance_2 <= MAX_SIDEWALK_OFFSET_M.powi(2))
        .find_map(|(segment, _)| {
            let edge = graph.get_edge(segment.data.0);
            let name_id = edge.name_id.filter(|_| edge.profile.kind.is_road())?;
            let skew_deg =
                measure_turn(end - points[0], segment.geom().to - segment.geom().from).abs();
            (skew_deg.min(180.0 - skew_deg) <= MAX_SIDEWALK_SKEW_DEG).then_some(name_id)
        })
}
