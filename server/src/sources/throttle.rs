//! Keeps all server processes together within an upstream's rate and concurrency limits.

use std::time::Duration;

use sqlx::PgPool;

use crate::{
    jobs::JobError,
    upstream::{self, UpstreamError},
};

const SLOT_POLL_INTERVAL: Duration = Duration::from_millis(100);

pub struct Throttle<'a> {
    pub pool: &'a PgPool,
    /// A key of `upstream_throttles`.
    pub upstream: &'static str,
    /// The average time between requests.
    pub interval: Duration,
    /// How many requests may run ahead of that average.
    pub burst_count: u32,
    /// The pause after a 429 without `Retry-After`.
    pub default_pause: Duration,
}

impl Throttle<'_> {
    /// Runs `request` when the limits allow it. The outer error means that it did not run.
    /// A `Retry-After` in the inner error pauses every request to the upstream.
    pub async fn run<T>(
        &self,
        request: impl Future<Output = Result<T, UpstreamError>>,
    ) -> Result<Result<T, UpstreamError>, JobError> {
        self.wait_for_turn().await?;
        let slot_id = self.lease_slot().await?;
        let outcome = self.run_unless_paused(request).await;
        sqlx::query!(
            "UPDATE upstream_slots SET leased_until = now() WHERE id = $1",
            slot_id
        )
        .execute(self.pool)
        .await?;
        outcome
    }

    async fn wait_for_turn(&self) -> Result<(), sqlx::Error> {
        let backlog_seconds = sqlx::query_scalar!(
            r#"UPDATE upstream_throttles
               SET next_request_at = greatest(next_request_at, now()) + make_interval(secs => $2)
               WHERE upstream = $1 AND paused_until <= now()
               RETURNING extract(epoch FROM next_request_at - now())::float8 AS "seconds!""#,
            self.upstream,
            self.interval.as_secs_f64(),
        )
        .fetch_optional(self.pool)
        .await?;
        let backlog = Duration::from_secs_f64(backlog_seconds.unwrap_or_default());
        tokio::time::sleep(backlog.saturating_sub(self.interval * (self.burst_count + 1))).await;
        Ok(())
    }

    /// The lease outlasts any request, and expires if this process dies.
    async fn lease_slot(&self) -> Result<i32, sqlx::Error> {
        loop {
            let lease = sqlx::query_scalar!(
                "UPDATE upstream_slots SET leased_until = now() + make_interval(secs => $2)
                 WHERE id = (SELECT id FROM upstream_slots WHERE upstream = $1 AND leased_until <= now()
                             LIMIT 1 FOR UPDATE SKIP LOCKED)
                 RETURNING id",
                self.upstream,
                upstream::REQUEST_TIMEOUT.as_secs_f64() + 5.0,
            );
            if let Some(slot_id) = lease.fetch_optional(self.pool).await? {
                return Ok(slot_id);
            }
            tokio::time::sleep(SLOT_POLL_INTERVAL).await;
        }
    }

    async fn run_unless_paused<T>(
        &self,
        request: impl Future<Output = Result<T, UpstreamError>>,
    ) -> Result<Result<T, UpstreamError>, JobError> {
        let remaining_pause = sqlx::query_scalar!(
            r#"SELECT extract(epoch FROM paused_until - now())::float8 AS "seconds!"
               FROM upstream_throttles WHERE upstream = $1 AND paused_until > now()"#,
            self.upstream,
        );
        if let Some(seconds) = remaining_pause.fetch_optional(self.pool).await? {
            return Err(JobError {
                message: format!("{} asked for a pause", self.upstream),
                retry_after: Some(Duration::from_secs_f64(seconds)),
            });
        }
        let outcome = request.await;
        if let Some(pause) = outcome
            .as_ref()
            .err()
            .and_then(|error| self.get_pause(error))
        {
            sqlx::query!(
                "UPDATE upstream_throttles
                 SET paused_until = greatest(paused_until, now() + make_interval(secs => $2))
                 WHERE upstream = $1",
                self.upstream,
                pause.as_secs_f64(),
            )
            .execute(self.pool)
            .await?;
        }
        Ok(outcome)
    }

    fn get_pause(&self, error: &UpstreamError) -> Option<Duration> {
        let is_rate_limited = error.get_status() == Some(reqwest::StatusCode::TOO_MANY_REQUESTS);
        error
            .get_retry_after()
            .or(is_rate_limited.then_some(self.default_pause))
    }
}
