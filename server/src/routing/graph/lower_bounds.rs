//! Lower bounds on the remaining cost of a search, by the ALT method.
//!
//! The cost from a reference vertex to the goal is at most its cost to any vertex plus the cost
//! from there to the goal. On a street grid this bound is far tighter than the straight line.

use geo::Coord;
use pathfinding::directed::dijkstra::dijkstra_reach;
use rayon::prelude::*;

use super::{Graph, VertexId, to_id};

/// A reference vertex is the outermost one in each of these directions.
const DIRECTIONS: [(f64, f64); 8] = [
    (1.0, 0.0),
    (1.0, 1.0),
    (0.0, 1.0),
    (-1.0, 1.0),
    (-1.0, 0.0),
    (-1.0, -1.0),
    (0.0, -1.0),
    (1.0, -1.0),
];
const UNREACHABLE: u32 = u32::MAX;

/// The cost from each reference vertex to one vertex.
pub type ReferenceCosts = [u32; DIRECTIONS.len()];

/// Estimates costs to one goal.
pub struct LowerBound<'a> {
    vertex_costs: &'a [ReferenceCosts],
    goal_costs: ReferenceCosts,
}

impl Graph {
    /// Speeds up searches in the largest component, at the price of eight full traversals.
    pub fn with_lower_bounds(mut self) -> Self {
        let mut vertex_counts = vec![0_usize; self.components.len()];
        for &component_id in &self.component_ids {
            vertex_counts[component_id as usize] += 1;
        }
        let Some(largest) = (0..vertex_counts.len()).max_by_key(|&index| vertex_counts[index])
        else {
            return self;
        };
        let columns: Vec<Vec<u32>> = DIRECTIONS
            .par_iter()
            .map(|&direction| {
                let measure_extent = |id: &VertexId| {
                    let Coord { x, y } = self.get_position(*id);
                    x * direction.0 + y * direction.1
                };
                let reference_id = (0..to_id(self.positions.len()))
                    .filter(|&id| self.get_component_id(id) as usize == largest)
                    .max_by(|a, b| measure_extent(a).total_cmp(&measure_extent(b)));
                let mut costs = vec![UNREACHABLE; self.positions.len()];
                let list_successors = |&id: &VertexId| {
                    self.get_links(id)
                        .iter()
                        .map(|link| (link.target, link.cost))
                };
                for reached in reference_id
                    .iter()
                    .flat_map(|id| dijkstra_reach(id, list_successors))
                {
                    costs[reached.node as usize] = reached.total_cost;
                }
                costs
            })
            .collect();
        self.reference_costs = (0..self.positions.len())
            .map(|row| std::array::from_fn(|column| columns[column][row]))
            .collect();
        self
    }

    /// `arrivals` are the vertices next to the goal, each with its cost to the goal.
    pub fn prepare_lower_bound(
        &self,
        arrivals: impl Iterator<Item = (VertexId, u32)>,
    ) -> LowerBound<'_> {
        let mut goal_costs = [UNREACHABLE; DIRECTIONS.len()];
        for (vertex_id, arrival_cost) in arrivals {
            let costs = self
                .reference_costs
                .get(vertex_id as usize)
                .into_iter()
                .flatten();
            for (goal_cost, cost) in goal_costs.iter_mut().zip(costs) {
                *goal_cost = cost.saturating_add(arrival_cost).min(*goal_cost);
            }
        }
        // A reference vertex that cannot reach the goal bounds nothing.
        let goal_costs = goal_costs.map(|cost| if cost == UNREACHABLE { 0 } else { cost });
        LowerBound {
            vertex_costs: &self.reference_costs,
            goal_costs,
        }
    }
}

impl LowerBound<'_> {
    pub fn estimate_cost(&self, vertex_id: VertexId) -> u32 {
        self.vertex_costs
            .get(vertex_id as usize)
            .map_or(0, |costs| {
                let bounds = self.goal_costs.iter().zip(costs);
                bounds.fold(0, |best, (goal_cost, &cost)| {
                    best.max(goal_cost.saturating_sub(cost))
                })
            })
    }
}

#[cfg(test)]
mod tests {
    use pathfinding::directed::dijkstra::dijkstra;
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;
    use crate::osm::{Position, Tags};
    use crate::routing::access::classify_way;
    use crate::routing::feature::{WalkFeature, Walkway, WayNode};
    use crate::routing::tile::{Tile, TileSize};

    /// Each link joins two nodes of a 4 by 4 grid, and can be one-way.
    fn build_graph(links: &[(i32, i32, bool)]) -> Graph {
        let to_node = |index: i32| WayNode {
            id: index.into(),
            position: Position {
                lat_e7: index / 4 * 10_000,
                lon_e7: index % 4 * 10_000,
            },
            is_blocked: false,
        };
        let features: Vec<_> = links
            .iter()
            .map(|&(start, end, is_one_way)| {
                let tags = Tags::from_iter([
                    ("highway", "steps"),
                    ("oneway", if is_one_way { "yes" } else { "no" }),
                ]);
                let profile = classify_way(&tags).unwrap();
                WalkFeature::Way(Walkway {
                    profile,
                    name: None,
                    nodes: vec![to_node(start), to_node(end)],
                })
            })
            .collect();
        Graph::build(
            Tile::containing(Coord::zero(), TileSize::FOR_ROUTES[0]),
            &features,
        )
        .with_lower_bounds()
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn never_exceeds_the_true_cost(links in prop::collection::vec((0..16, 0..16, any::<bool>()), 1..30)) {
            let graph = build_graph(&links);
            let bound = graph.prepare_lower_bound([(0, 0)].into_iter());

            for start in 0..to_id(graph.positions.len()) {
                let list_successors = |&id: &VertexId| graph.get_links(id).iter().map(|link| (link.target, link.cost));
                if let Some((_, cost)) = dijkstra(&start, list_successors, |&id| id == 0) {
                    prop_assert!(bound.estimate_cost(start) <= cost);
                }
            }
        }
    }
}
