//! Answers route requests from a bounded cache of tile graphs.

use std::{
    hash::{DefaultHasher, Hash, Hasher},
    num::NonZeroUsize,
    sync::Arc,
    time::Duration,
};

use geo::{Distance, Haversine, InterpolatePoint, Point};
use moka::{future::Cache, ops::compute::Op, policy::EvictionPolicy};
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

#[derive(Clone)]
struct CachedGraph {
    graph: Arc<Graph>,
    /// The latest version at which the graph is known to be current.
    dataset_version: i64,
    /// Of the rows that the graph was built from.
    content_hash: u64,
}

#[derive(Clone)]
pub struct Router {
    pool: PgPool,
    graphs: Cache<Tile, CachedGraph>,
    build_permits: Arc<Semaphore>,
    search_permits: Arc<Semaphore>,
}

impl Router {
    pub fn new(pool: PgPool, cache_bytes: u64) -> Self {
        let core_count = std::thread::available_parallelism().map_or(1, NonZeroUsize::get);
        let graphs = Cache::builder()
            .max_capacity(cache_bytes)
            .weigher(|_, cached: &CachedGraph| {
                u32::try_from(cached.graph.estimate_heap_bytes()).unwrap_or(u32::MAX)
            })
            // The default policy can refuse a new graph, which each request would then rebuild.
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

    pub fn list_cached_graphs(&self) -> Vec<Arc<Graph>> {
        self.graphs.iter().map(|(_, cached)| cached.graph).collect()
    }

    pub async fn measure_cache_bytes(&self) -> u64 {
        self.graphs.run_pending_tasks().await;
        self.graphs.weighted_size()
    }

    async fn get_graph(&self, dataset_version: i64, tile: Tile) -> Result<Arc<Graph>, RouteError> {
        let cached = self.graphs.get(&tile).await;
        if let Some(cached) = cached.filter(|cached| cached.dataset_version >= dataset_version) {
            return Ok(cached.graph);
        }
        // As a task, the build outlives a request that times out, so that its retry succeeds.
        tokio::spawn(self.clone().refresh_graph(dataset_version, tile)).await?
    }

    /// Concurrent calls for one tile run one after another, so only the first one loads it.
    async fn refresh_graph(
        self,
        dataset_version: i64,
        tile: Tile,
    ) -> Result<Arc<Graph>, RouteError> {
        let outcome = self
            .graphs
            .entry(tile)
            .and_try_compute_with(async |entry| match entry.map(moka::Entry::into_value) {
                Some(cached) if cached.dataset_version >= dataset_version => Ok(Op::Nop),
                outdated => self
                    .load_graph(dataset_version, tile, outdated)
                    .await
                    .map(Op::Put),
            })
            .await?;
        let entry = outcome.into_entry().ok_or(RouteError::Task)?;
        Ok(entry.into_value().graph)
    }

    /// Most imports change other areas, so `outdated` is reused if the tile's rows are the same.
    async fn load_graph(
        &self,
        dataset_version: i64,
        tile: Tile,
        outdated: Option<CachedGraph>,
    ) -> Result<CachedGraph, RouteError> {
        let _permit = self
            .build_permits
            .acquire()
            .await
            .map_err(|_| RouteError::Task)?;
        let rows = load_encoded_features(&self.pool, tile.get_bounds())
            .await
            .map_err(Arc::new)?;
        tokio::task::spawn_blocking(move || {
            let mut hasher = DefaultHasher::new();
            rows.hash(&mut hasher);
            let content_hash = hasher.finish();
            let graph = match outdated {
                Some(cached) if cached.content_hash == content_hash => cached.graph,
                _ => Arc::new(build_graph(tile, rows).map_err(Arc::new)?),
            };
            Ok(CachedGraph {
                graph,
                dataset_version,
                content_hash,
            })
        })
        .await?
    }
}

fn build_graph(tile: Tile, rows: Vec<Vec<u8>>) -> Result<Graph, sqlx::Error> {
    let features: Vec<_> = rows
        .into_iter()
        .map(|row| decode_features(&row))
        .collect::<Result<_, _>>()?;
    Ok(Graph::build(tile, features.iter().flatten()).with_lower_bounds())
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
