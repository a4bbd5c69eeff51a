//! Finds the cheapest path between two snapped points with A*.

use geo::Coord;
use pathfinding::directed::astar::astar;

use super::approach::Terminal;
use super::feature::{WayProfile, to_cost};
use super::graph::{EdgeId, Graph, NameId, VertexId};
use super::plane::measure_distance;
use super::snap::{Anchor, EdgePoint, Snap};

/// Bounds the time and memory of one search.
const MAX_EXPANDED_VERTEX_COUNT: usize = 500_000;

const START: VertexId = VertexId::MAX - 1;
const GOAL: VertexId = VertexId::MAX;

/// A walk along the graph, in the projection of its tile.
pub struct Path {
    pub points: Vec<Coord>,
    pub legs: Vec<Leg>,
    pub cost: u32,
}

/// The part of a path on one edge or one area.
#[derive(Clone, Copy)]
pub struct Leg {
    /// The index in [`Path::points`] at which the leg starts.
    pub point_index: usize,
    /// The vertex at which the leg starts; `None` for the first leg.
    pub vertex_id: Option<VertexId>,
    pub edge_id: Option<EdgeId>,
    pub profile: WayProfile,
    pub name_id: Option<NameId>,
}

pub fn find_path(graph: &Graph, start: Snap, goal: Snap) -> Option<Path> {
    let (origin, destination) = (Terminal::new(graph, start), Terminal::new(graph, goal));
    let mut departures = origin.list_approaches(true);
    departures.extend(
        origin
            .find_direct_approach(&destination)
            .map(|approach| (GOAL, approach)),
    );
    let arrivals = destination.list_approaches(false);
    let lower_bound =
        graph.prepare_lower_bound(arrivals.iter().map(|(&id, approach)| (id, approach.cost)));
    let start_links: Vec<_> = departures
        .iter()
        .map(|(&id, approach)| (id, approach.cost))
        .collect();

    let mut expanded_count = 0;
    let (vertex_ids, cost) = astar(
        &START,
        |&id| {
            let (links, start_links) = if id == START {
                (&[][..], &start_links[..])
            } else {
                (graph.get_links(id), &[][..])
            };
            let arrival = arrivals.get(&id).map(|approach| (GOAL, approach.cost));
            links
                .iter()
                .map(|link| (link.target, link.cost))
                .chain(start_links.iter().copied())
                .chain(arrival)
        },
        |&id| {
            if id >= START {
                0
            } else {
                to_cost(measure_distance(graph.get_position(id), goal.point))
                    .max(lower_bound.estimate_cost(id))
            }
        },
        |&id| {
            expanded_count += 1;
            id == GOAL || expanded_count > MAX_EXPANDED_VERTEX_COUNT
        },
    )?;
    if vertex_ids.last() != Some(&GOAL) {
        return None;
    }

    let mut path = Path {
        points: vec![start.point],
        legs: Vec::with_capacity(vertex_ids.len()),
        cost,
    };
    path.push_approach(graph, start, None, &departures[&vertex_ids[1]].points);
    let junction_ids = &vertex_ids[1..vertex_ids.len() - 1];
    for pair in junction_ids.windows(2) {
        path.push_edge(graph, pair[0], pair[1])?;
    }
    if let Some(last_id) = junction_ids.last() {
        path.push_approach(graph, goal, Some(*last_id), &arrivals[last_id].points);
    }
    Some(path)
}

impl Path {
    fn push_approach(
        &mut self,
        graph: &Graph,
        snap: Snap,
        vertex_id: Option<VertexId>,
        points: &[Coord],
    ) {
        let (profile, name_id, edge_id) = match snap.anchor {
            Anchor::Area(area) => (area.profile, area.name_id, None),
            Anchor::Edge(EdgePoint { edge_id, .. }) => {
                let edge = graph.get_edge(edge_id);
                (edge.profile, edge.name_id, Some(edge_id))
            }
        };
        let leg = Leg {
            point_index: self.points.len() - 1,
            vertex_id,
            edge_id,
            profile,
            name_id,
        };
        self.push_leg(leg, points.iter());
    }

    fn push_edge(&mut self, graph: &Graph, source: VertexId, target: VertexId) -> Option<()> {
        let link = graph
            .get_links(source)
            .iter()
            .filter(|link| link.target == target)
            .min_by_key(|link| link.cost)?;
        let edge = graph.get_edge(link.edge_id);
        let leg = Leg {
            point_index: self.points.len() - 1,
            vertex_id: Some(source),
            edge_id: Some(link.edge_id),
            profile: edge.profile,
            name_id: edge.name_id,
        };
        let points = graph.get_points(edge).iter();
        if edge.start == source {
            self.push_leg(leg, points);
        } else {
            self.push_leg(leg, points.rev());
        }
        Some(())
    }

    /// Skips repeated points, and a leg without length.
    fn push_leg<'a>(&mut self, leg: Leg, points: impl Iterator<Item = &'a Coord>) {
        const MIN_SEGMENT_LENGTH_M: f64 = 0.05;
        for &point in points {
            if measure_distance(self.points[self.points.len() - 1], point) >= MIN_SEGMENT_LENGTH_M {
                self.points.push(point);
            }
        }
        if self.points.len() - 1 > leg.point_index {
            self.legs.push(leg);
        }
    }
}
