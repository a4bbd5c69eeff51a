//! Connects piers to the paths on the shore. Mappers join a pier to the coastline, which leaves
//! it a few metres short of the nearest way.

use geo::Coord;
use rstar::RTree;
use rustc_hash::FxHashSet;

use super::builder::GraphBuilder;
use super::{Component, ComponentId, IndexedSegment, VertexId};
use crate::routing::feature::{WayKind, WayProfile};
use crate::routing::snap::{EdgePoint, is_obstructed};

const MAX_SHORE_GAP_M: f64 = 50.0;
const SHORE_LINK_PROFILE: WayProfile = WayProfile::for_footway(WayKind::Pier);

/// Links each fragment that has a pier to the network, once, where the gap is shortest.
pub fn link_piers(
    builder: &mut GraphBuilder,
    segments: &mut RTree<IndexedSegment>,
    barriers: &RTree<geo::Line>,
    (component_ids, components): (&[ComponentId], &[Component]),
) {
    // A vertex that this function adds is on the network.
    let is_on_fragment = |id: VertexId| {
        component_ids
            .get(id as usize)
            .is_some_and(|&component_id| components[component_id as usize].is_fragment)
    };
    let pier_vertex_ids: FxHashSet<VertexId> = (builder.edges.iter())
        .filter(|edge| edge.profile.kind.is_pier() && is_on_fragment(edge.start))
        .flat_map(|edge| [edge.start, edge.end])
        .filter(|id| !builder.blocked_vertex_ids.contains(id))
        .collect();
    let find_shore = |builder: &GraphBuilder, segments: &RTree<IndexedSegment>, id: VertexId| {
        let origin = builder.positions[id as usize];
        let (segment, distance_2) = (segments.nearest_neighbor_iter_with_distance_2(origin))
            .take_while(|&(_, distance_2)| distance_2 <= MAX_SHORE_GAP_M.powi(2))
            .find(|(segment, _)| {
                let edge = &builder.edges[segment.data.0 as usize];
                let is_land = !edge.profile.kind.is_pier() && edge.profile.layer <= 0;
                is_land
                    && !is_on_fragment(edge.start)
                    && !is_obstructed(barriers, origin, segment.geom().nearest_point(&origin))
            })?;
        Some((distance_2, EdgePoint::nearest_to(segment, origin)))
    };

    let mut gaps: Vec<(ComponentId, f64, VertexId)> = pier_vertex_ids
        .into_iter()
        .filter_map(|id| {
            Some((
                component_ids[id as usize],
                find_shore(builder, segments, id)?.0,
                id,
            ))
        })
        .collect();
    gaps.sort_by(|a, b| a.0.cmp(&b.0).then(a.1.total_cmp(&b.1)).then(a.2.cmp(&b.2)));
    gaps.dedup_by_key(|gap| gap.0);
    for (_, _, root_id) in gaps {
        // The link of another pier may have split the edge since the first search.
        if let Some((_, shore)) = find_shore(builder, segments, root_id) {
            let shore_id = split_edge(builder, segments, shore);
            let points = [shore.point, builder.positions[root_id as usize]];
            builder.add_edge((shore_id, root_id), &points, SHORE_LINK_PROFILE, None);
        }
    }
}

/// Returns the new vertex at `split`. The first half keeps the id of the edge.
fn split_edge(
    builder: &mut GraphBuilder,
    segments: &mut RTree<IndexedSegment>,
    split: EdgePoint,
) -> VertexId {
    for segment in builder.list_segments(split.edge_id) {
        segments.remove(&segment);
    }
    let edge = &builder.edges[split.edge_id as usize];
    let (start, end, profile, name_id) = (edge.start, edge.end, edge.profile, edge.name_id);
    let (before, after) = edge
        .slice_points(&builder.points)
        .split_at(split.point_index + 1);
    let halves: [Vec<Coord>; 2] = [
        [before, &[split.point]].concat(),
        [&[split.point], after].concat(),
    ];

    let vertex_id = builder.add_vertex(split.point);
    builder.add_edge((start, vertex_id), &halves[0], profile, name_id);
    builder.edges.swap_remove(split.edge_id as usize);
    let second_edge_id = builder.add_edge((vertex_id, end), &halves[1], profile, name_id);
    for edge_id in [split.edge_id, second_edge_id] {
        builder
            .list_segments(edge_id)
            .for_each(|segment| segments.insert(segment));
    }
    vertex_id
}
