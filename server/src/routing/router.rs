//! Answers route requests from a bounded cache of tile graphs.

use std::{num::NonZeroUsize, sync::Arc, time::Duration};

use geo::{Distance, Haversine, InterpolatePoint, Point};
use moka::{future::Cache, policy::EvictionPolicy};
use sqlx::PgPool;
use tokio::{sync::Semaphore, task::JoinError};

use super::graph::Graph;
use super::model::{RouteRequest, RouteResponse};
use super::planner::plan_route;
use super::snap::MAX_OFF_PATH_M;
use super::store::{decode_features, load_encoded_features};
use super::tile::{Tile, TileSize};

pub const MAX_ROUTE_SPAN_M: f64 = 10_000.0;
/// The tiles' projection breaks down nearer to the poles.
const MAX_ABS_LAT_DEG: f64 = 85.0;
/// A graph under construction is outside the cache's bound, so few are built at once.
const MAX_CONCURRENT_BUILDS: usize = 2;
/// Frees the graphs of superseded dataset versions before the cache is full.
const GRAPH_IDLE_TIMEOUT: Duration = Duration::from_mins(30);

#[derive(Clone, Debug, thiserror::Error)]
pub enum RouteError {
    #[error("from and to are more than {MAX_ROUTE_SPAN_M} m apart")]
    TooFar,
    #[error(
        "no public walking path connects from and to, or one of them is more than {MAX_OFF_PATH_M} m from any"
    )]
    NotFound,
    #[error(transparent)]
    Database(#[from] Arc<sqlx::Error>),
    #[error("a routing task panicked or was cancelled")]
    Task,
}

impl From<JoinError> for RouteError {
    fn from(_: JoinError) -> Self {
        Self::Task
    }
}

pub struct Router {
    pool: PgPool,
    /// By dataset version and tile.
    graphs: Cache<(i64, Tile), Arc<Graph>>,
    build_permits: Arc<Semaphore>,
    search_permits: Arc<Semaphore>,
}

impl Router {
    pub fn new(pool: PgPool, cache_bytes: u64) -> Self {
        let core_count = std::thread::available_parallelism().map_or(1, NonZeroUsize::get);
        let graphs = Cache::builder()
            .max_capacity(cache_bytes)
            .weigher(|_, graph: &Arc<Graph>| {
                u32::try_from(graph.estimate_heap_bytes()).unwrap_or(u32::MAX)
            })
            // The default policy would keep popular graphs of an old version over new ones.
            .eviction_policy(EvictionPolicy::lru())
            .time_to_idle(GRAPH_IDLE_TIMEOUT)
            .build();
        Self {
            pool,
            graphs,
            build_permits: Arc::new(Semaphore::new(MAX_CONCURRENT_BUILDS)),
            search_permits: Arc::new(Semaphore::new(4 * core_count)),
        }
    }

    /// Searches tiles of increasing size until the result cannot improve.
    pub async fn find_route(
        &self,
        dataset_version: i64,
        request: RouteRequest,
    ) -> Result<RouteResponse, RouteError> {
        let ends = [Point::from(request.from), Point::from(request.to)];
        if Haversine.distance(ends[0], ends[1]) > MAX_ROUTE_SPAN_M {
            return Err(RouteError::TooFar);
        }
        if ends.iter().any(|end| end.y().abs() > MAX_ABS_LAT_DEG) {
            return Err(RouteError::NotFound);
        }
        let midpoint = Haversine.point_at_ratio_between(ends[0], ends[1], 0.5);
        let mut best_route = None;
        for size in TileSize::FOR_ROUTES {
            let tile = Tile::containing(midpoint.0, size);
            let projection = tile.get_projection();
            if ends
                .iter()
                .any(|end| tile.measure_clearance(projection.project(end.0)) < MAX_OFF_PATH_M)
            {
                continue;
            }
            let graph = self.get_graph(dataset_version, tile).await?;
            let plan =
                run_blocking(&self.search_permits, move || plan_route(&graph, request)).await?;
            best_route = plan.route.or(best_route);
            if plan.is_final {
                break;
            }
        }
        best_route.ok_or(RouteError::NotFound)
    }

    pub async fn measure_cache_bytes(&self) -> u64 {
        self.graphs.run_pending_tasks().await;
        self.graphs.weighted_size()
    }

    async fn get_graph(&self, dataset_version: i64, tile: Tile) -> Result<Arc<Graph>, RouteError> {
        let key = (dataset_version, tile);
        if let Some(graph) = self.graphs.get(&key).await {
            return Ok(graph);
        }
        let (graphs, pool, permits) = (
            self.graphs.clone(),
            self.pool.clone(),
            self.build_permits.clone(),
        );
        // As a task, the build outlives a request that times out, so that its retry succeeds.
        let build = tokio::spawn(async move {
            graphs
                .try_get_with(key, build_graph(pool, permits, tile))
                .await
        });
        build.await?.map_err(Arc::unwrap_or_clone)
    }
}

async fn build_graph(
    pool: PgPool,
    permits: Arc<Semaphore>,
    tile: Tile,
) -> Result<Arc<Graph>, RouteError> {
    let _permit = permits.acquire().await.map_err(|_| RouteError::Task)?;
    let rows = load_encoded_features(&pool, tile.get_bounds())
        .await
        .map_err(Arc::new)?;
    tokio::task::spawn_blocking(move || {
        let features: Vec<_> = rows
            .into_iter()
            .map(|row| decode_features(&row))
            .collect::<Result<_, _>>()
            .map_err(Arc::new)?;
        Ok(Arc::new(
            Graph::build(tile, features.iter().flatten()).with_lower_bounds(),
        ))
    })
    .await?
}

/// The permit is held until `work` ends, also when the caller is cancelled.
async fn run_blocking<T: Send + 'static>(
    permits: &Arc<Semaphore>,
    work: impl FnOnce() -> T + Send + 'static,
) -> Result<T, RouteError> {
    let permit = permits
        .clone()
        .acquire_owned()
        .await
        .map_err(|_| RouteError::Task)?;
    let task = tokio::task::spawn_blocking(move || {
        let _permit = permit;
        work()
    });
    Ok(task.await?)
}
