//! `GET /places` and `GET /buildings`.

use std::time::Duration;

use axum::{
    Extension,
    extract::State,
    http::{HeaderMap, StatusCode},
    response::Response,
};
use flate2::Compression;
use serde::Deserialize;
use tokio::task::spawn_blocking;
use utoipa::IntoParams;

use super::{
    buildings,
    cache::{CacheKey, GzipJson, Resource},
    circle::Circle,
    landmarks,
    model::{BuildingsResponse, PlacesResponse},
};
use crate::{
    coordinate::Coordinate,
    coverage::{self, CoverageStatus},
    http::{
        error::{ApiError, Problem},
        extract::{LanguageParameter, QueryParameters},
        rate_limit::Client,
    },
    language::Language,
    sources::wikipedia,
    state::AppState,
};

const MAX_PLACES_RADIUS_M: f64 = 6000.0;
const MAX_BUILDINGS_RADIUS_M: f64 = 1500.0;

/// A user waits for the places within this radius, so time matters most. Beyond it, size does.
const NEAR_PLACES_RADIUS_M: f64 = 3000.0;
const NEAR_PLACES_COMPRESSION: Compression = Compression::new(2);
const FAR_PLACES_COMPRESSION: Compression = Compression::new(8);

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct CircleParameters {
    #[param(minimum = -90, maximum = 90)]
    lat: f64,
    #[param(minimum = -180, maximum = 180)]
    lon: f64,
    /// In metres: at most 6000 for places, and 1500 for buildings.
    #[param(exclusive_minimum = 0)]
    radius: f64,
}

impl CircleParameters {
    fn validate(&self, max_radius_m: f64) -> Result<Circle, ApiError> {
        let center = Coordinate {
            lat: self.lat,
            lon: self.lon,
        }
        .validate()?;
        if self.radius > 0.0 && self.radius <= max_radius_m {
            Ok(Circle {
                center,
                radius_m: self.radius,
            })
        } else {
            Err(ApiError::invalid_parameter(format!(
                "radius must be above 0 and at most {max_radius_m}"
            )))
        }
    }
}

/// List the places whose geometry intersects a circle, the most notable first
#[utoipa::path(
    get,
    path = "/places",
    params(CircleParameters, LanguageParameter),
    responses(
        (status = OK, description = "The places", body = PlacesResponse),
        (status = "default", description = "Such as 404 `area_not_covered` or 503 `area_loading`", body = Problem, content_type = "application/problem+json"),
    )
)]
pub async fn list_places(
    State(state): State<AppState>,
    Extension(client): Extension<Client>,
    QueryParameters(circle): QueryParameters<CircleParameters>,
    QueryParameters(LanguageParameter { language }): QueryParameters<LanguageParameter>,
    headers: HeaderMap,
) -> Result<Response, ApiError> {
    let circle = circle.validate(MAX_PLACES_RADIUS_M)?;
    let body = get_body(&state, client, Resource::Places(language), circle).await?;
    Ok(body.build_response(&headers)?)
}

/// List the building footprints that intersect a circle
#[utoipa::path(
    get,
    path = "/buildings",
    params(CircleParameters),
    responses(
        (status = OK, description = "The buildings", body = BuildingsResponse),
        (status = "default", description = "Such as 404 `area_not_covered` or 503 `area_loading`", body = Problem, content_type = "application/problem+json"),
    )
)]
pub async fn list_buildings(
    State(state): State<AppState>,
    Extension(client): Extension<Client>,
    QueryParameters(circle): QueryParameters<CircleParameters>,
    headers: HeaderMap,
) -> Result<Response, ApiError> {
    let circle = circle.validate(MAX_BUILDINGS_RADIUS_M)?;
    let body = get_body(&state, client, Resource::Buildings, circle).await?;
    Ok(body.build_response(&headers)?)
}

/// Reads the version, then the coverage, then the data. An import that commits in between can
/// make a body newer than its key says, but never older.
async fn get_body(
    state: &AppState,
    client: Client,
    resource: Resource,
    circle: Circle,
) -> Result<GzipJson, ApiError> {
    let dataset_version = state.dataset_version.read(Duration::ZERO).await?;
    let mut key = CacheKey {
        resource,
        circle,
        dataset_version,
        has_pending_tiles: false,
    };
    if let Some(body) = state.responses.get(&key).await {
        return Ok(body);
    }
    key.has_pending_tiles = check_coverage(state, client, circle).await?;
    let load = async {
        match &key.resource {
            Resource::Places(language) => load_places(state, client, &key, language).await,
            Resource::Buildings => load_buildings(state, &key).await,
        }
    };
    state.responses.get_or_load(&key, load).await
}

/// Returns whether parts of a covered circle are still loading.
async fn check_coverage(
    state: &AppState,
    client: Client,
    circle: Circle,
) -> Result<bool, ApiError> {
    let center = geo::Point::from(circle.center).0;
    match coverage::check_circle(state, client, center, circle.radius_m).await? {
        CoverageStatus::Covered { has_pending_tiles } => Ok(has_pending_tiles),
        CoverageStatus::Loading {
            retry_after_seconds,
        } => Err(ApiError::new(
            StatusCode::SERVICE_UNAVAILABLE,
            "area_loading",
            "Map data for this area is being fetched.",
        )
        .with_retry_after(Duration::from_secs(retry_after_seconds))),
        CoverageStatus::NotCovered => Err(ApiError::new(
            StatusCode::NOT_FOUND,
            "area_not_covered",
            "The server has no map data for this area.",
        )),
    }
}

async fn load_places(
    state: &AppState,
    client: Client,
    key: &CacheKey,
    language: &Language,
) -> Result<GzipJson, ApiError> {
    let CacheKey {
        circle,
        has_pending_tiles,
        ..
    } = *key;
    let rows = landmarks::fetch_rows(&state.pool, circle, language).await?;
    let (state, language) = (state.clone(), language.clone());
    spawn_blocking(move || {
        let places = landmarks::build_places(rows, circle)?;
        wikipedia::start_prefetch(state, client, &places, language);
        let compression = if circle.radius_m <= NEAR_PLACES_RADIUS_M {
            NEAR_PLACES_COMPRESSION
        } else {
            FAR_PLACES_COMPRESSION
        };
        let response = PlacesResponse {
            places,
            has_pending_tiles,
        };
        Ok(GzipJson::encode(&response, compression)?)
    })
    .await?
}

async fn load_buildings(state: &AppState, key: &CacheKey) -> Result<GzipJson, ApiError> {
    let CacheKey {
        circle,
        has_pending_tiles,
        ..
    } = *key;
    let rows = buildings::fetch_rows(&state.pool, circle).await?;
    spawn_blocking(move || {
        let buildings = buildings::build_buildings(rows, circle)?;
        let response = BuildingsResponse {
            buildings,
            has_pending_tiles,
        };
        Ok(GzipJson::encode(&response, Compression::default())?)
    })
    .await?
}
