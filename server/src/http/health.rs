use axum::{Json, extract::State};
use serde::Serialize;
use utoipa::ToSchema;

use super::error::{ApiError, Problem};
use crate::state::AppState;

pub const HEALTH_PATH: &str = "/health";

#[derive(Serialize, ToSchema)]
pub struct Health {
    /// Always `ok`.
    status: &'static str,
}

/// Report readiness, including the database
#[utoipa::path(
    get,
    path = HEALTH_PATH,
    responses(
        (status = OK, description = "The server is ready", body = Health),
        (status = "default", description = "`database_unavailable`", body = Problem, content_type = "application/problem+json"),
    )
)]
pub async fn get_health(State(state): State<AppState>) -> Result<Json<Health>, ApiError> {
    sqlx::query("SELECT 1").execute(&state.pool).await?;
    Ok(Json(Health { status: "ok" }))
}
