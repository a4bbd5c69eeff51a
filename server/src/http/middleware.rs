use std::{net::SocketAddr, time::Instant};

use axum::{
    extract::{ConnectInfo, MatchedPath, Request, State},
    http::StatusCode,
    middleware::Next,
    response::{IntoResponse, Response},
};

use super::{error::ApiError, health::HEALTH_PATH, rate_limit::Client};
use crate::state::AppState;

/// Applies the rate and time limits, and logs the route template, status and duration.
pub async fn supervise_request(
    State(state): State<AppState>,
    ConnectInfo(peer): ConnectInfo<SocketAddr>,
    request: Request,
    next: Next,
) -> Response {
    let started_at = Instant::now();
    let matched_path = request.extensions().get::<MatchedPath>().cloned();
    let response = run_within_limits(&state, peer, request, next)
        .await
        .into_response();
    tracing::info!(
        route = matched_path
            .as_ref()
            .map_or("unmatched", MatchedPath::as_str),
        status = response.status().as_u16(),
        duration_ms = started_at.elapsed().as_millis(),
    );
    response
}

async fn run_within_limits(
    state: &AppState,
    peer: SocketAddr,
    mut request: Request,
    next: Next,
) -> Result<Response, ApiError> {
    let config = &state.config.http;
    let client = Client::identify(peer.ip(), request.headers(), config.trusted_proxy_count);
    // A load balancer's probes must not be refused.
    if request.uri().path() != HEALTH_PATH {
        state.rate_limits.admit_request(client)?;
    }
    request.extensions_mut().insert(client);
    tokio::time::timeout(config.request_timeout, next.run(request))
        .await
        .map_err(|_| {
            let detail = format!(
                "The request took longer than {} ms.",
                config.request_timeout.as_millis()
            );
            ApiError::new(StatusCode::SERVICE_UNAVAILABLE, "request_timeout", detail)
        })
}
