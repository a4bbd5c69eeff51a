use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    coordinate::{Coordinate, LatLon},
    sources::model::SourceProvider,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum PlaceCategory {
    Fort,
    Monument,
    Square,
    Lighthouse,
    Park,
    Building,
    Other,
}

/// `area` is a place that one stands in outdoors, such as a square or a park.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum PlaceKind {
    Point,
    Area,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Place {
    #[schema(example = "osm:w123")]
    pub id: String,
    /// In the requested language where it is mapped.
    pub name: String,
    /// The name in use at the place. Null when it equals `name`.
    #[schema(required)]
    pub local_name: Option<String>,
    pub category: PlaceCategory,
    /// An English label, such as "Cathedral" or "Pier".
    pub feature_type: String,
    /// With `lon`, a point inside the footprint.
    pub lat: f64,
    pub lon: f64,
    pub kind: PlaceKind,
    /// The footprint's largest outer ring, closed.
    #[schema(required)]
    pub polygon: Option<Vec<LatLon>>,
    /// All rings of a footprint with holes or several parts, for the even-odd rule.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub polygon_rings: Option<Vec<Vec<LatLon>>>,
    /// The destination of walking guidance.
    pub feature_point: Coordinate,
    /// The mapped height.
    #[schema(required)]
    pub height_m: Option<f32>,
    /// A typical height for the feature type, not for display.
    #[schema(required)]
    pub estimated_height_m: Option<f32>,
    /// A typical width for the feature type, for a place without a footprint.
    #[schema(required)]
    pub estimated_width_m: Option<f32>,
    /// Higher is more notable.
    pub notability: i32,
    pub summary: PlaceSummary,
    /// The stored source records, in priority order.
    pub source_ids: Vec<String>,
    pub fetched_at: DateTime<Utc>,
}

/// The opening of the best stored source.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlaceSummary {
    pub text: String,
    pub provider: SourceProvider,
    pub url: String,
    pub license: String,
    pub license_url: String,
    pub language: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlacesResponse {
    pub places: Vec<Place>,
    /// Part of the circle is still loading, so the client should ask again.
    pub has_pending_tiles: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Building {
    /// Equals the place's id when the building is a landmark.
    pub id: String,
    /// A closed outer ring.
    pub polygon: Vec<LatLon>,
    #[schema(required)]
    pub height_m: Option<f32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BuildingsResponse {
    pub buildings: Vec<Building>,
    /// Part of the circle is still loading, so the client should ask again.
    pub has_pending_tiles: bool,
}
