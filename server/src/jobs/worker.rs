use std::{
    hash::{BuildHasher, RandomState},
    time::Duration,
};

use apalis::prelude::*;
use apalis_postgres::PostgresStorage;
use futures::{Stream, StreamExt, stream};
use tokio::sync::watch;
use tokio_util::sync::CancellationToken;

use super::{Job, JobError};
use crate::{database, state::AppState};

/// How soon a worker notices a due retry, or a job from another process.
const POLL_INTERVAL: Duration = Duration::from_secs(1);
const RESTART_DELAY: Duration = Duration::from_secs(1);
/// The jobs of a process that misses this many heartbeats return to the queue.
const MISSED_HEARTBEATS: usize = 6;
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(10);
const FIRST_BACKOFF: Duration = Duration::from_secs(1);
const MAX_BACKOFF: Duration = Duration::from_hours(1);

/// Runs jobs of type `J` until `shutdown`. An apalis worker ends at its first database error,
/// so this starts another.
pub async fn run_worker<J: Job>(state: AppState, shutdown: CancellationToken) {
    while !shutdown.is_cancelled() {
        if run_apalis_worker::<J>(&state, shutdown.clone())
            .await
            .is_err()
        {
            tracing::warn!(queue = J::QUEUE, "worker lost its database connection");
        }
        shutdown
            .run_until_cancelled(tokio::time::sleep(RESTART_DELAY))
            .await;
    }
}

async fn run_apalis_worker<J: Job>(
    state: &AppState,
    shutdown: CancellationToken,
) -> Result<(), WorkerError> {
    let config = apalis_postgres::Config::default()
        .queue(J::QUEUE)
        .batch_size(1)
        .heartbeat_interval(HEARTBEAT_INTERVAL)
        .missed_heartbeats(MISSED_HEARTBEATS);
    let backend = PostgresStorage::<J>::new(&state.pool)
        .with_config(config)
        .poll_with_stream(create_poll_signals(state.jobs.subscribe()));
    // A name that is never reused lets the jobs of a dead worker time out.
    let name = format!(
        "{}-{:016x}",
        J::QUEUE,
        RandomState::new().hash_one(J::QUEUE)
    );
    WorkerBuilder::new(name)
        .backend(backend)
        .concurrency(J::CONCURRENCY)
        .data(state.clone())
        .build(run_attempt::<J>)
        .run_until(async move {
            shutdown.cancelled().await;
            Ok::<(), WorkerError>(())
        })
        .await
}

fn create_poll_signals(enqueued: watch::Receiver<()>) -> impl Stream<Item = ()> + Send + Unpin {
    stream::unfold(enqueued, |mut enqueued| async {
        tokio::select! {
            Ok(()) = enqueued.changed() => {}
            () = tokio::time::sleep(POLL_INTERVAL) => {}
        }
        Some(((), enqueued))
    })
    .boxed()
}

async fn run_attempt<J: Job>(
    job: J,
    state: Data<AppState>,
    attempt: Attempt,
) -> Result<(), JobError> {
    let key = job.get_key();
    // On its own task, a panic fails the attempt instead of the worker.
    let outcome = tokio::spawn(job.run(AppState::clone(&state)))
        .await
        .unwrap_or_else(|panic| Err(panic.into()));
    let Err(error) = outcome else {
        return Ok(());
    };
    let delay = compute_backoff(attempt.current()).max(error.retry_after.unwrap_or_default());
    tracing::warn!(
        queue = J::QUEUE,
        attempt = attempt.current(),
        ?delay,
        "job failed: {error}"
    );
    if let Err(error) = state.jobs.postpone::<J>(&key, delay).await {
        tracing::warn!(
            queue = J::QUEUE,
            "cannot postpone job: {}",
            database::describe_error(&error)
        );
    }
    Err(error)
}

/// 1 s after the first attempt, and four times longer after each further one.
fn compute_backoff(attempt_number: usize) -> Duration {
    let exponent = u32::try_from(attempt_number.saturating_sub(1)).unwrap_or(u32::MAX);
    FIRST_BACKOFF
        .saturating_mul(4_u32.saturating_pow(exponent))
        .min(MAX_BACKOFF)
}
