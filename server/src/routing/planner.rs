//! Plans a route within one tile.

use geo::Coord;

use super::feature::{WayKind, to_cost};
use super::graph::Graph;
use super::maneuvers::list_maneuvers;
use super::model::{Maneuver, ManeuverType, RouteRequest, RouteResponse};
use super::plane::{measure_distance, measure_length};
use super::search::{Path, find_path};
use super::snap::{SnapPair, snap_pair};
use crate::coordinate::LatLon;
use crate::projection::Projection;

/// The app reports arrival at this distance, so a shorter remainder needs no announcement.
const ARRIVAL_RADIUS_M: f64 = 15.0;
/// A destination this close to the path is on it.
const ON_PATH_TOLERANCE_M: f64 = 0.5;

pub struct Plan {
    pub route: Option<RouteResponse>,
    /// Whether a larger tile cannot give a better result.
    pub is_final: bool,
}

pub fn plan_route(graph: &Graph, request: RouteRequest) -> Plan {
    let projection = graph.tile.get_projection();
    let [from, to] =
        [request.from, request.to].map(|end| projection.project(geo::Point::from(end).0));
    let (snaps, may_connect_outside_tile) = match snap_pair(graph, from, to) {
        SnapPair::Connected(start, goal) => (Some((start, goal)), false),
        SnapPair::Disconnected {
            fallback,
            may_connect_outside_tile,
        } => (fallback, may_connect_outside_tile),
    };
    let Some((start, goal)) = snaps else {
        return Plan {
            route: None,
            is_final: !may_connect_outside_tile,
        };
    };
    let Some(path) = find_path(graph, start, goal) else {
        return Plan {
            route: None,
            is_final: !graph.get_component(start.component_id).leaves_tile,
        };
    };
    // Any walk that leaves the tile is at least as long as the way to its border and back.
    let clearance_m =
        graph.tile.measure_clearance(start.point) + graph.tile.measure_clearance(goal.point);
    Plan {
        is_final: !may_connect_outside_tile && path.cost <= to_cost(clearance_m),
        route: Some(build_response(graph, request, &path)),
    }
}

fn build_response(graph: &Graph, request: RouteRequest, path: &Path) -> RouteResponse {
    let projection = graph.tile.get_projection();
    let [from, to] =
        [request.from, request.to].map(|end| projection.project(geo::Point::from(end).0));
    let last_index = path.points.len() - 1;
    let gap_m = measure_distance(path.points[last_index], to);
    let restricted_legs = path
        .legs
        .iter()
        .rev()
        .take_while(|leg| leg.profile.kind == WayKind::RestrictedPier);
    let public_end_index = restricted_legs
        .last()
        .map_or(last_index, |leg| leg.point_index);
    let off_path_m = measure_length(&path.points[public_end_index..]) + gap_m;
    let path_end_index = public_end_index + 1;

    let mut route = Vec::with_capacity(path.points.len() + 2);
    route.push(request.from.into());
    route.extend(
        path.points
            .iter()
            .map(|&point| to_lat_lon(projection, point)),
    );
    if gap_m <= ON_PATH_TOLERANCE_M && last_index > 0 {
        route.pop();
    }
    route.push(request.to.into());

    let mut maneuvers = list_maneuvers(graph, path);
    maneuvers.retain(|maneuver| maneuver.route_index < path_end_index);
    let mut push_maneuver = |route_index, maneuver_type| {
        maneuvers.push(Maneuver {
            route_index,
            maneuver_type,
            street_name: None,
        });
    };
    if off_path_m > ARRIVAL_RADIUS_M {
        push_maneuver(path_end_index, ManeuverType::LeavePath);
    }
    push_maneuver(route.len() - 1, ManeuverType::Arrive);

    let distance_m = measure_distance(from, path.points[0]) + measure_length(&path.points) + gap_m;
    RouteResponse {
        route,
        distance_m: (distance_m * 10.0).round() / 10.0,
        path_end_index,
        maneuvers,
    }
}

/// Rounds to six decimals, which is 11 cm.
fn to_lat_lon(projection: Projection, point: Coord) -> LatLon {
    let degrees = projection.unproject(point);
    LatLon(
        (degrees.y * 1e6).round() / 1e6,
        (degrees.x * 1e6).round() / 1e6,
    )
}
