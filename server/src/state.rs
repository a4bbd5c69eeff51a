//! What the handlers and jobs of one server process share.

use std::sync::Arc;

use sqlx::PgPool;

use crate::{
    config::Config, dataset_version::DatasetVersion, http::rate_limit::RateLimits, jobs::JobQueue,
    places::ResponseCache, upstream,
};

pub type AppState = Arc<AppContext>;

pub struct AppContext {
    pub config: Config,
    pub pool: PgPool,
    pub dataset_version: DatasetVersion,
    pub responses: ResponseCache,
    pub jobs: JobQueue,
    pub upstream_client: reqwest::Client,
    pub rate_limits: RateLimits,
    pub router: crate::routing::Router,
}

impl AppContext {
    pub fn new(config: Config, pool: PgPool) -> Result<Self, reqwest::Error> {
        Ok(Self {
            dataset_version: DatasetVersion::new(pool.clone()),
            responses: ResponseCache::new(&config.http),
            jobs: JobQueue::new(pool.clone()),
            upstream_client: upstream::build_client(&config.user_agent)?,
            rate_limits: RateLimits::new(&config.http),
            router: crate::routing::Router::new(pool.clone(), config.http.graph_cache_bytes),
            config,
            pool,
        })
    }
}
