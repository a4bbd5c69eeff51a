//! Finds where the ends of a walk join the graph.

use geo::Coord;

use super::graph::{Area, ComponentId, EdgeId, Graph, IndexedSegment, crosses_any};
use super::plane::trim_segment;

/// The longest straight line between an end of the walk and the mapped path.
pub const MAX_OFF_PATH_M: f64 = 500.0;
/// How much farther than the nearest path a path without a fence in between may be.
pub const MAX_BARRIER_DETOUR_M: f64 = 150.0;
/// A barrier this close to either end is the feature's own wall, or within the mapping error.
const BARRIER_TOLERANCE_M: f64 = 1.5;
/// A start this close to a path is on it, whichever side of a fence the GPS position is on.
const GPS_ERROR_M: f64 = 15.0;
/// How much farther than its nearest network an end may go to join that of the other end.
const MAX_COMPONENT_DETOUR_M: f64 = 100.0;
/// A fragment that both ends are nearest to is used only if it saves this much off-path walking.
const FRAGMENT_PENALTY_M: f64 = 100.0;

#[derive(Clone, Copy)]
pub enum Anchor<'a> {
    Edge(EdgePoint),
    Area(&'a Area),
}

/// A point on the segment that starts at point `point_index` of an edge.
#[derive(Clone, Copy)]
pub struct EdgePoint {
    pub edge_id: EdgeId,
    pub point_index: usize,
    pub point: Coord,
}

impl EdgePoint {
    pub fn nearest_to(segment: &IndexedSegment, origin: Coord) -> Self {
        let (edge_id, point_index) = segment.data;
        Self {
            edge_id,
            point_index: point_index as usize,
            point: segment.geom().nearest_point(&origin),
        }
    }
}

#[derive(Clone, Copy)]
pub struct Snap<'a> {
    pub point: Coord,
    pub anchor: Anchor<'a>,
    pub component_id: ComponentId,
    /// The distance from the requested point.
    pub off_path_m: f64,
}

/// A point to be snapped.
#[derive(Clone, Copy)]
pub struct Endpoint {
    point: Coord,
    /// Barriers are ignored for a path within this distance.
    position_error_m: f64,
}

pub enum SnapPair<'a> {
    Connected(Snap<'a>, Snap<'a>),
    /// `may_connect_outside_tile` is set when a larger tile might join the two networks.
    Disconnected {
        fallback: Option<(Snap<'a>, Snap<'a>)>,
        may_connect_outside_tile: bool,
    },
}

impl Endpoint {
    pub fn for_start(point: Coord) -> Self {
        Self {
            point,
            position_error_m: GPS_ERROR_M,
        }
    }

    pub fn for_destination(point: Coord) -> Self {
        Self {
            point,
            position_error_m: 0.0,
        }
    }

    /// Returns the nearest point within `max_distance_m` on a component that `accept` admits,
    /// preferring one that no barrier separates from this endpoint.
    pub fn snap(
        self,
        graph: &Graph,
        max_distance_m: f64,
        accept: impl Fn(ComponentId) -> bool,
    ) -> Option<Snap<'_>> {
        if let Some(snap) =
            list_area_snaps(graph, self.point).find(|snap| accept(snap.component_id))
        {
            return Some(snap);
        }
        let mut nearest: Option<Snap> = None;
        for (segment, distance_2) in graph
            .segments
            .nearest_neighbor_iter_with_distance_2(self.point)
        {
            let off_path_m = distance_2.sqrt();
            let limit_m = nearest.map_or(max_distance_m, |snap| {
                max_distance_m.min(snap.off_path_m + MAX_BARRIER_DETOUR_M)
            });
            if off_path_m > limit_m {
                break;
            }
            let edge = graph.get_edge(segment.data.0);
            let component_id = graph.get_component_id(edge.start);
            if accept(component_id) {
                let edge_point = EdgePoint::nearest_to(segment, self.point);
                let (point, anchor) = (edge_point.point, Anchor::Edge(edge_point));
                let snap = Snap {
                    point,
                    anchor,
                    component_id,
                    off_path_m,
                };
                if off_path_m <= self.position_error_m
                    || !is_obstructed(&graph.barriers, self.point, point)
                {
                    let is_outline = edge.profile.kind.is_area();
                    return Some(if is_outline {
                        enter_area(graph, snap)
                    } else {
                        snap
                    });
                }
                nearest.get_or_insert(snap);
            }
        }
        nearest
    }

    pub fn snap_to_network(self, graph: &Graph, max_distance_m: f64) -> Option<Snap<'_>> {
        self.snap(graph, max_distance_m, |id| {
            !graph.get_component(id).is_fragment
        })
    }
}

fn list_area_snaps(graph: &Graph, point: Coord) -> impl Iterator<Item = Snap<'_>> {
    let areas = graph
        .areas
        .locate_all_at_point(point)
        .map(|entry| &entry.data);
    areas
        .filter(|area| !area.profile.is_enclosed)
        .filter_map(move |area| {
            let point = area.surface.find_clear_point(point)?;
            let component_id = graph.get_component_id(area.list_visible_vertices(point).next()?);
            Some(Snap {
                point,
                anchor: Anchor::Area(area),
                component_id,
                off_path_m: 0.0,
            })
        })
}

/// Moves a snap on the outline of an area onto its surface, from where it can be crossed.
fn enter_area<'a>(graph: &'a Graph, snap: Snap<'a>) -> Snap<'a> {
    list_area_snaps(graph, snap.point)
        .find(|area_snap| area_snap.component_id == snap.component_id)
        .map_or(snap, |area_snap| Snap {
            off_path_m: snap.off_path_m,
            ..area_snap
        })
}

pub fn is_obstructed(barriers: &rstar::RTree<geo::Line>, start: Coord, end: Coord) -> bool {
    trim_segment(start, end, BARRIER_TOLERANCE_M).is_some_and(|line| crosses_any(barriers, line))
}

/// Snaps both ends of a walk to one component.
pub fn snap_pair(graph: &Graph, start: Coord, destination: Coord) -> SnapPair<'_> {
    let ends = [
        Endpoint::for_start(start),
        Endpoint::for_destination(destination),
    ];
    let [Some(first), Some(second)] = ends.map(|end| end.snap(graph, MAX_OFF_PATH_M, |_| true))
    else {
        return SnapPair::Disconnected {
            fallback: None,
            may_connect_outside_tile: false,
        };
    };
    let network_snaps = [(ends[0], first), (ends[1], second)].map(|(end, nearest)| {
        if graph.get_component(nearest.component_id).is_fragment {
            end.snap_to_network(graph, MAX_OFF_PATH_M)
        } else {
            Some(nearest)
        }
    });
    if first.component_id == second.component_id {
        let network_off_path_m: Option<f64> = network_snaps
            .iter()
            .map(|snap| snap.map(|snap| snap.off_path_m))
            .sum();
        let is_nearest_enough = network_off_path_m.is_none_or(|length_m| {
            length_m > first.off_path_m + second.off_path_m + FRAGMENT_PENALTY_M
        });
        if is_nearest_enough || is_same_area(first, second) {
            return SnapPair::Connected(first, second);
        }
    }
    match network_snaps {
        [Some(first), Some(second)] if first.component_id == second.component_id => {
            SnapPair::Connected(first, second)
        }
        [Some(first), Some(second)] => SnapPair::Disconnected {
            fallback: join_networks(graph, ends, first, second),
            may_connect_outside_tile: [first, second]
                .iter()
                .all(|snap| graph.get_component(snap.component_id).leaves_tile),
        },
        _ => SnapPair::Disconnected {
            fallback: None,
            may_connect_outside_tile: false,
        },
    }
}

pub fn is_same_area(first: Snap, second: Snap) -> bool {
    matches!((first.anchor, second.anchor), (Anchor::Area(a), Anchor::Area(b)) if std::ptr::eq(a, b))
}

/// Moves one end to the network of the other, whichever adds less off-path distance.
fn join_networks<'a>(
    graph: &'a Graph,
    ends: [Endpoint; 2],
    first: Snap<'a>,
    second: Snap<'a>,
) -> Option<(Snap<'a>, Snap<'a>)> {
    let move_end = |end: Endpoint, own: Snap, other: Snap| {
        let max_distance_m = MAX_OFF_PATH_M.min(own.off_path_m + MAX_COMPONENT_DETOUR_M);
        end.snap(graph, max_distance_m, |id| id == other.component_id)
    };
    let moved_start = move_end(ends[0], first, second).map(|moved| (moved, second));
    let moved_destination = move_end(ends[1], second, first).map(|moved| (first, moved));
    let measure_off_path = |pair: &(Snap, Snap)| pair.0.off_path_m + pair.1.off_path_m;
    moved_start
        .into_iter()
        .chain(moved_destination)
        .min_by(|a, b| measure_off_path(a).total_cmp(&measure_off_path(b)))
}
