//! Connected components, which tell the public network from isolated fragments.

use geo::Coord;
use pathfinding::undirected::connected_components::separate_components;

use super::{ComponentId, Edge, to_id};
use crate::routing::plane::measure_length;
use crate::routing::tile::Tile;

/// Total length from which a component counts as a network although a larger one exists.
const MIN_NETWORK_LENGTH_M: f64 = 2_000.0;

#[derive(Clone, Copy, Debug)]
pub struct Component {
    pub is_fragment: bool,
    /// Whether it continues beyond the tile, where it may join another component.
    pub leaves_tile: bool,
}

/// Returns the component of each vertex, and the components. Every vertex must have an edge.
pub fn find_components(
    tile: Tile,
    vertex_count: usize,
    edges: &[Edge],
    points: &[Coord],
) -> (Vec<ComponentId>, Vec<Component>) {
    let groups: Vec<_> = edges
        .iter()
        .map(|edge| vec![edge.start, edge.end])
        .collect();
    let (_, set_ids) = separate_components(&groups);
    let mut component_ids = vec![0; vertex_count];
    let mut dense_ids = rustc_hash::FxHashMap::default();
    let mut summaries: Vec<(f64, bool)> = Vec::new();
    for (edge, set_id) in edges.iter().zip(set_ids) {
        let index = *dense_ids.entry(set_id).or_insert_with(|| {
            summaries.push((0.0, false));
            summaries.len() - 1
        });
        component_ids[edge.start as usize] = to_id(index);
        component_ids[edge.end as usize] = to_id(index);
        let edge_points = edge.slice_points(points);
        let (length_m, leaves_tile) = &mut summaries[index];
        // The many edges of a square or a marina would make an isolated one look like a network.
        if !edge.profile.kind.is_area() && !edge.profile.kind.is_pier() {
            *length_m += measure_length(edge_points);
        }
        *leaves_tile |= edge_points
            .iter()
            .any(|&point| tile.measure_clearance(point) < 0.0);
    }
    let longest_m = summaries
        .iter()
        .map(|&(length_m, _)| length_m)
        .fold(0.0, f64::max);
    let components = summaries
        .into_iter()
        .map(|(length_m, leaves_tile)| Component {
            is_fragment: length_m < longest_m.min(MIN_NETWORK_LENGTH_M),
            leaves_tile,
        })
        .collect();
    (component_ids, components)
}
