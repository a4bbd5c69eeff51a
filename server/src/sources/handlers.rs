//! `GET /places/{id}/sources`.

use std::time::Duration;

use axum::{
    Extension, Json,
    extract::{Path, State, rejection::PathRejection},
    http::StatusCode,
};
use tokio::time::Instant;

use super::{
    map_record::MapFeature,
    model::{SourceProvider, SourcesResponse},
    nps, store, wikipedia,
};
use crate::{
    http::{
        error::{ApiError, Problem},
        extract::{LanguageParameter, QueryParameters},
        rate_limit::Client,
    },
    state::AppState,
};

/// Leaves time to read the records and still answer within 3 s.
const UPSTREAM_WAIT: Duration = Duration::from_millis(2400);

/// List a place's stories in priority order
#[utoipa::path(
    get,
    path = "/places/{id}/sources",
    params(("id" = String, Path, example = "osm:w123"), LanguageParameter),
    responses(
        (status = OK, description = "The stories", body = SourcesResponse),
        (status = "default", description = "Such as 404 `place_not_found`", body = Problem, content_type = "application/problem+json"),
    )
)]
pub async fn list_sources(
    State(state): State<AppState>,
    Extension(client): Extension<Client>,
    id: Result<Path<String>, PathRejection>,
    QueryParameters(LanguageParameter { language }): QueryParameters<LanguageParameter>,
) -> Result<Json<SourcesResponse>, ApiError> {
    let deadline = Instant::now() + UPSTREAM_WAIT;
    let id = id
        .ok()
        .map(|Path(id)| id)
        .filter(|id| is_place_id(id))
        .ok_or_else(|| {
            ApiError::invalid_parameter("id must have the form osm:n123, osm:w123 or osm:r123")
        })?;
    let place = store::fetch_places(&state.pool, &[id])
        .await?
        .pop()
        .ok_or_else(|| {
            ApiError::new(
                StatusCode::NOT_FOUND,
                "place_not_found",
                "No place has this id.",
            )
        })?;

    let (is_article_pending, is_park_record_pending) = tokio::try_join!(
        wikipedia::request_article(&state, client, &place, &language, deadline),
        nps::request_match(&state, &place, deadline),
    )?;

    let mut sources = store::fetch_records(&state.pool, &place.id, &language).await?;
    if sources
        .iter()
        .all(|source| source.provider != SourceProvider::MapProvider)
    {
        let feature = MapFeature {
            id: &place.id,
            name: place.translate_name(&language),
            feature_type: &place.feature_type,
            height_m: place.height_m,
            tags: &place.tags,
        };
        sources.push(feature.compose_record(place.fetched_at));
    }
    sources.sort_by_key(|source| source.provider);
    Ok(Json(SourcesResponse {
        sources,
        has_pending_sources: is_article_pending || is_park_record_pending,
    }))
}

fn is_place_id(id: &str) -> bool {
    let number = id
        .strip_prefix("osm:")
        .and_then(|element| element.strip_prefix(['n', 'w', 'r']));
    number.is_some_and(|number| number.parse::<i64>().is_ok())
}
