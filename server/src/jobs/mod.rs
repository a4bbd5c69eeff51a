//! Background jobs: apalis queues in PostgreSQL, shared by all server processes.

mod queue;
mod worker;

use std::time::Duration;

use serde::{Serialize, de::DeserializeOwned};
use tokio_util::{sync::CancellationToken, task::TaskTracker};

pub use self::{queue::JobQueue, worker::run_worker};
use crate::{
    coverage::TileJob,
    database,
    sources::{nps, wikipedia},
    state::AppState,
    upstream::UpstreamError,
};

/// A unit of background work. It must be idempotent: a crash makes it run again.
pub trait Job: Serialize + DeserializeOwned + Clone + Send + Sync + Unpin + 'static {
    const QUEUE: &'static str;
    /// Jobs of this type that one process runs at a time.
    const CONCURRENCY: usize;

    /// The queue holds at most one unfinished job per key.
    fn get_key(&self) -> String;

    fn run(self, state: AppState) -> impl Future<Output = Result<(), JobError>> + Send;
}

/// A failed attempt. The job runs again after an exponential backoff.
#[derive(Debug, thiserror::Error)]
#[error("{message}")]
pub struct JobError {
    /// Is logged, so it must not hold a coordinate, place id or tile.
    pub message: String,
    /// The least delay before the next attempt.
    pub retry_after: Option<Duration>,
}

impl From<sqlx::Error> for JobError {
    fn from(error: sqlx::Error) -> Self {
        Self {
            message: database::describe_error(&error),
            retry_after: None,
        }
    }
}

/// The panic hook has already reported the cause.
impl From<tokio::task::JoinError> for JobError {
    fn from(_: tokio::task::JoinError) -> Self {
        Self {
            message: "job panicked".to_owned(),
            retry_after: None,
        }
    }
}

impl From<UpstreamError> for JobError {
    fn from(error: UpstreamError) -> Self {
        Self {
            message: error.to_string(),
            retry_after: error.get_retry_after(),
        }
    }
}

/// Runs a worker for each configured upstream until `shutdown`, then waits for the running jobs.
pub async fn run_workers(state: &AppState, shutdown: &CancellationToken) {
    let workers = TaskTracker::new();
    workers.spawn(queue::delete_finished_jobs(
        state.pool.clone(),
        shutdown.clone(),
    ));
    if state.config.wikipedia.is_some() {
        workers.spawn(run_worker::<wikipedia::LookupJob>(
            state.clone(),
            shutdown.clone(),
        ));
    }
    if state.config.nps.is_some() {
        workers.spawn(run_worker::<nps::NpsJob>(state.clone(), shutdown.clone()));
        workers.spawn(nps::run_scheduler(state.clone(), shutdown.clone()));
    }
    if state.config.overpass_url.is_some() {
        workers.spawn(run_worker::<TileJob>(state.clone(), shutdown.clone()));
    }
    workers.close();
    workers.wait().await;
}
