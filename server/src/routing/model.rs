//! The request and response of `POST /route`.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::coordinate::{Coordinate, LatLon};

#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
pub struct RouteRequest {
    pub from: Coordinate,
    pub to: Coordinate,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteResponse {
    /// Starts with `from` and the point where the walk joins the mapped path, and ends with `to`.
    pub route: Vec<LatLon>,
    /// The length of `route`.
    pub distance_m: f64,
    /// Points of `route` after this index are off the mapped path.
    pub path_end_index: usize,
    /// In walking order, from `depart` to `arrive`.
    pub maneuvers: Vec<Maneuver>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Maneuver {
    /// The index in `route` of the point at which the maneuver starts.
    pub route_index: usize,
    #[serde(rename = "type")]
    pub maneuver_type: ManeuverType,
    /// The street that the walk follows afterwards.
    #[schema(required)]
    pub street_name: Option<String>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ManeuverType {
    Depart,
    Straight,
    SlightLeft,
    Left,
    SharpLeft,
    SlightRight,
    Right,
    SharpRight,
    UTurn,
    LeavePath,
    Arrive,
}
