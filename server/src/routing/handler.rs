//! `POST /route`.

use std::time::Duration;

use axum::{Json, extract::State, http::StatusCode};

use super::RouteError;
use super::model::{RouteRequest, RouteResponse};
use crate::http::error::{ApiError, Problem};
use crate::http::extract::JsonBody;
use crate::state::AppState;

/// How long after an import a route can still come from the previous data.
const MAX_VERSION_AGE: Duration = Duration::from_millis(250);

/// Find a walking route
#[utoipa::path(
    post,
    path = "/route",
    request_body = RouteRequest,
    responses(
        (status = OK, description = "The route", body = RouteResponse),
        (status = UNPROCESSABLE_ENTITY, description = "`route_not_found`, or `route_too_long` for ends more than 10 km apart", body = Problem, content_type = "application/problem+json"),
        (status = "default", description = "Any other problem", body = Problem, content_type = "application/problem+json"),
    )
)]
pub async fn find_route(
    State(state): State<AppState>,
    JsonBody(request): JsonBody<RouteRequest>,
) -> Result<Json<RouteResponse>, ApiError> {
    for (name, end) in [("from", request.from), ("to", request.to)] {
        end.validate()
            .map_err(|error| ApiError::invalid_parameter(format!("{name}.{error}")))?;
    }
    let dataset_version = state.dataset_version.read(MAX_VERSION_AGE).await?;
    Ok(Json(
        state.router.find_route(dataset_version, request).await?,
    ))
}

impl From<RouteError> for ApiError {
    fn from(error: RouteError) -> Self {
        let code = match error {
            RouteError::TooFar => "route_too_long",
            RouteError::NotFound => "route_not_found",
            RouteError::Database(error) => return error.into(),
            RouteError::Task => {
                tracing::error!("routing failed: {error}");
                return Self::internal();
            }
        };
        Self::new(StatusCode::UNPROCESSABLE_ENTITY, code, error.to_string())
    }
}
