//! What apalis-postgres has no call for: an insert that tolerates a duplicate key, a persistent
//! backoff, and the removal of finished jobs.

use std::time::Duration;

use sqlx::PgPool;
use tokio::sync::watch;
use tokio_util::sync::CancellationToken;

use super::Job;
use crate::database;

const MAX_ATTEMPTS: i32 = 8;
const WAIT_POLL_INTERVAL: Duration = Duration::from_millis(75);
const CLEANUP_INTERVAL: Duration = Duration::from_mins(10);

pub struct JobQueue {
    pool: PgPool,
    /// Wakes this process's workers ahead of their next poll.
    enqueued: watch::Sender<()>,
}

impl JobQueue {
    pub fn new(pool: PgPool) -> Self {
        Self {
            pool,
            enqueued: watch::Sender::new(()),
        }
    }

    /// Adds `job`, unless one with its key is unfinished. A higher `priority` runs first, and
    /// raises that of the unfinished job.
    pub async fn enqueue<J: Job>(&self, job: &J, priority: i32) -> Result<(), sqlx::Error> {
        let payload = serde_json::to_vec(job).map_err(|error| sqlx::Error::Encode(error.into()))?;
        let key = job.get_key();
        sqlx::query!(
            "DELETE FROM apalis.jobs
             WHERE job_type = $1 AND idempotency_key = $2
               AND (status IN ('Done', 'Killed')
                    OR (status = 'Failed' AND attempts >= max_attempts AND run_at < now()))",
            J::QUEUE,
            key,
        )
        .execute(&self.pool)
        .await?;
        // `DO UPDATE` would lock an unchanged row too, and a worker skips a locked job.
        sqlx::query!(
            "WITH raised AS (
                 UPDATE apalis.jobs SET priority = $4
                 WHERE job_type = $1 AND idempotency_key = $2 AND priority < $4
             )
             INSERT INTO apalis.jobs (id, job_type, idempotency_key, job, priority, max_attempts, metadata)
             VALUES (apalis.generate_ulid(), $1, $2, $3, $4, $5, '')
             ON CONFLICT (job_type, idempotency_key) DO NOTHING",
            J::QUEUE,
            key,
            payload,
            priority,
            MAX_ATTEMPTS,
        )
        .execute(&self.pool)
        .await?;
        self.enqueued.send_replace(());
        Ok(())
    }

    /// Whether a job with the key of `job` waits, runs or backs off.
    pub async fn is_unfinished<J: Job>(&self, job: &J) -> Result<bool, sqlx::Error> {
        sqlx::query_scalar!(
            r#"SELECT EXISTS (
                 SELECT FROM apalis.jobs
                 WHERE job_type = $1 AND idempotency_key = $2
                   AND (status IN ('Pending', 'Queued', 'Running')
                        OR (status = 'Failed' AND attempts < max_attempts))
               ) AS "exists!""#,
            J::QUEUE,
            job.get_key(),
        )
        .fetch_one(&self.pool)
        .await
    }

    /// Returns once no job with the key of `job` is due or running, in any process.
    pub async fn wait_for_attempt<J: Job>(&self, job: &J) -> Result<(), sqlx::Error> {
        while sqlx::query_scalar!(
            r#"SELECT EXISTS (
                 SELECT FROM apalis.jobs
                 WHERE job_type = $1 AND idempotency_key = $2 AND status IN ('Pending', 'Queued', 'Running')
               ) AS "exists!""#,
            J::QUEUE,
            job.get_key(),
        )
        .fetch_one(&self.pool)
        .await?
        {
            tokio::time::sleep(WAIT_POLL_INTERVAL).await;
        }
        Ok(())
    }

    pub(super) async fn postpone<J: Job>(
        &self,
        key: &str,
        delay: Duration,
    ) -> Result<(), sqlx::Error> {
        sqlx::query!(
            "UPDATE apalis.jobs SET run_at = now() + make_interval(secs => $3)
             WHERE job_type = $1 AND idempotency_key = $2",
            J::QUEUE,
            key,
            delay.as_secs_f64(),
        )
        .execute(&self.pool)
        .await?;
        Ok(())
    }

    pub(super) fn subscribe(&self) -> watch::Receiver<()> {
        self.enqueued.subscribe()
    }
}

/// Keeps the table small, and keeps no record of which places were requested when.
pub(super) async fn delete_finished_jobs(pool: PgPool, shutdown: CancellationToken) {
    while shutdown
        .run_until_cancelled(tokio::time::sleep(CLEANUP_INTERVAL))
        .await
        .is_some()
    {
        let deletion = sqlx::query!(
            "DELETE FROM apalis.jobs
             WHERE status IN ('Done', 'Killed')
                OR (status = 'Failed' AND attempts >= max_attempts AND run_at < now())"
        );
        if let Err(error) = deletion.execute(&pool).await {
            tracing::warn!(
                "cannot delete finished jobs: {}",
                database::describe_error(&error)
            );
        }
    }
}
