//! Finds the cheapest path between two snapped points with A*.

use geo::Coord;
use pathfinding::directed::astar::astar;
use rustc_hash::FxHashMap;

use super::feature::{WayProfile, to_cost};
use super::graph::{EdgeId, Graph, NameId, VertexId};
use super::plane::{measure_distance, measure_length};
use super::snap::{Anchor, Snap, is_same_area};

/// Bounds the time and memory of one search. A 10 km walk in a dense city needs a tenth of it.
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

/// The way from a snapped point to a vertex or to the other snapped point.
struct Approach {
    cost: u32,
    points: Vec<Coord>,
}

pub fn find_path(graph: &Graph, start: Snap, goal: Snap) -> Option<Path> {
    let mut departures = list_approaches(graph, start, true);
    departures.extend(find_direct_approach(graph, start, goal).map(|approach| (GOAL, approach)));
    let arrivals = list_approaches(graph, goal, false);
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

/// Returns the ways between `snap` and its adjacent vertices, each in walking order.
fn list_approaches(graph: &Graph, snap: Snap, is_departure: bool) -> FxHashMap<VertexId, Approach> {
    let profile = get_way(graph, snap).0;
    let outward_lines: Vec<(VertexId, Vec<Coord>)> = match snap.anchor {
        Anchor::Area(area) => area
            .list_visible_vertices(snap.point)
            .map(|id| (id, vec![snap.point, graph.get_position(id)]))
            .collect(),
        Anchor::Edge {
            edge_id,
            point_index,
        } => {
            let edge = graph.get_edge(edge_id);
            let (before, after) = graph.get_points(edge).split_at(point_index + 1);
            let to_start = (
                edge.start,
                std::iter::once(&snap.point)
                    .chain(before.iter().rev())
                    .copied()
                    .collect(),
            );
            let to_end = (
                edge.end,
                std::iter::once(&snap.point).chain(after).copied().collect(),
            );
            [(to_start, !is_departure), (to_end, is_departure)]
                .into_iter()
                .filter_map(|(line, is_forward)| {
                    profile.direction.allows(is_forward).then_some(line)
                })
                .collect()
        }
    };
    let mut approaches: FxHashMap<VertexId, Approach> = FxHashMap::default();
    for (vertex_id, mut points) in outward_lines {
        if !is_departure {
            points.reverse();
        }
        let approach = Approach::new(profile, points);
        // Both directions of a loop lead to the same vertex.
        if approaches
            .get(&vertex_id)
            .is_none_or(|other| approach.cost < other.cost)
        {
            approaches.insert(vertex_id, approach);
        }
    }
    approaches
}

/// Returns the way between two points of one edge or one area that passes no vertex.
fn find_direct_approach(graph: &Graph, start: Snap, goal: Snap) -> Option<Approach> {
    let profile = get_way(graph, start).0;
    let between: Vec<Coord> = match (start.anchor, goal.anchor) {
        (Anchor::Area(area), _) if is_same_area(start, goal) => area
            .surface
            .can_cross(start.point, goal.point)
            .then(Vec::new)?,
        (
            Anchor::Edge {
                edge_id,
                point_index: first,
            },
            Anchor::Edge {
                edge_id: goal_edge_id,
                point_index: last,
            },
        ) if edge_id == goal_edge_id => {
            let points = graph.get_points(graph.get_edge(edge_id));
            let is_forward = (first, measure_distance(points[first], start.point))
                <= (last, measure_distance(points[last], goal.point));
            if !profile.direction.allows(is_forward) {
                return None;
            }
            if is_forward {
                points[first + 1..=last].to_vec()
            } else {
                points[last + 1..=first].iter().rev().copied().collect()
            }
        }
        _ => return None,
    };
    Some(Approach::new(
        profile,
        [&[start.point], between.as_slice(), &[goal.point]].concat(),
    ))
}

fn get_way(graph: &Graph, snap: Snap) -> (WayProfile, Option<NameId>, Option<EdgeId>) {
    match snap.anchor {
        Anchor::Area(area) => (area.profile, area.name_id, None),
        Anchor::Edge { edge_id, .. } => {
            let edge = graph.get_edge(edge_id);
            (edge.profile, edge.name_id, Some(edge_id))
        }
    }
}

impl Approach {
    fn new(profile: WayProfile, points: Vec<Coord>) -> Self {
        Self {
            cost: profile.compute_cost(measure_length(&points)),
            points,
        }
    }
}

impl Path {
    fn push_approach(
        &mut self,
        graph: &Graph,
        snap: Snap,
        vertex_id: Option<VertexId>,
        points: &[Coord],
    ) {
        let (profile, name_id, edge_id) = get_way(graph, snap);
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
            self.push_leg(leg, points)
        } else {
            self.push_leg(leg, points.rev())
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
