//! The router and what all endpoints share.

pub mod connection;
pub mod error;
pub mod extract;
mod health;
mod middleware;
pub mod rate_limit;

use axum::{
    Router,
    extract::DefaultBodyLimit,
    http::{Method, StatusCode, header},
    middleware::from_fn_with_state,
    response::IntoResponse,
    routing::get,
};
use tower::ServiceBuilder;
use tower_http::{
    catch_panic::CatchPanicLayer,
    compression::{CompressionLayer, CompressionLevel, predicate::SizeAbove},
    cors::{Any, CorsLayer},
};
use utoipa::OpenApi;
use utoipa_axum::{router::OpenApiRouter, routes};

use self::error::ApiError;
use crate::{places, sources, state::AppState};

const MAX_BODY_BYTES: usize = 4096;
/// A smaller body fits in a packet or two either way.
const MIN_COMPRESSED_BYTES: u16 = 2048;

#[derive(OpenApi)]
#[openapi(info(title = "Yonder API"))]
struct ApiDescription;

fn register_routes() -> OpenApiRouter<AppState> {
    let mut description = ApiDescription::openapi();
    // utoipa fills this in from Cargo.toml, which names no licence.
    description.info.license = None;
    OpenApiRouter::with_openapi(description)
        .routes(routes!(health::get_health))
        .routes(routes!(crate::routing::handler::find_route))
        .routes(routes!(places::handlers::list_places))
        .routes(routes!(places::handlers::list_buildings))
        .routes(routes!(sources::handlers::list_sources))
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    register_routes().into_openapi()
}

pub fn build_router(state: &AppState) -> Router {
    let (router, openapi) = register_routes().split_for_parts();
    let openapi = std::sync::Arc::new(openapi);
    let cors = CorsLayer::new()
        .allow_origin(Any)
        .allow_methods([Method::GET, Method::POST])
        .allow_headers([header::CONTENT_TYPE])
        .expose_headers([header::RETRY_AFTER]);
    let compression = CompressionLayer::new()
        .quality(CompressionLevel::Fastest)
        .compress_when(SizeAbove::new(MIN_COMPRESSED_BYTES.into()));
    let layers = ServiceBuilder::new()
        .layer(cors)
        .layer(compression)
        .layer(from_fn_with_state(
            state.clone(),
            middleware::supervise_request,
        ))
        .layer(CatchPanicLayer::custom(|_| {
            ApiError::internal().into_response()
        }))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES));
    router
        .route("/openapi.json", get(async || axum::Json(openapi)))
        .fallback(async || {
            ApiError::new(
                StatusCode::NOT_FOUND,
                "not_found",
                "No endpoint has this path.",
            )
        })
        .method_not_allowed_fallback(async || {
            ApiError::new(
                StatusCode::METHOD_NOT_ALLOWED,
                "method_not_allowed",
                "The endpoint does not support this method.",
            )
        })
        .layer(layers)
        .with_state(state.clone())
}
