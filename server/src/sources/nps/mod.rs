//! The US National Park Service. Its API has no spatial filter, so jobs import its whole
//! catalogue and match it to our places.

mod catalog;
mod client;
mod matching;

use std::time::Duration;

use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use tokio::time::{Instant, timeout_at};
use tokio_util::sync::CancellationToken;

use self::client::NpsClient;
use super::store::StoredPlace;
use crate::{
    database,
    jobs::{Job, JobError},
    state::AppState,
};

const CATALOG_LIFETIME_DAYS: i32 = 7;
const SCHEDULER_INTERVAL: Duration = Duration::from_secs(30);

/// Every park lies west of the Virgin Islands' eastern end, or east of Guam's western end.
const EASTERNMOST_LON: f64 = -64.0;
const WESTERNMOST_LON: f64 = 144.0;

#[derive(Clone, Serialize, Deserialize)]
pub enum NpsJob {
    ImportCatalog,
    ImportBoundary { park_code: String },
    MatchPlaces,
}

impl NpsJob {
    /// Matching comes first, so that stories do not wait for hundreds of boundaries.
    async fn enqueue(&self, state: &AppState) -> Result<(), sqlx::Error> {
        state
            .jobs
            .enqueue(self, i32::from(matches!(self, Self::MatchPlaces)))
            .await
    }
}

impl Job for NpsJob {
    const QUEUE: &'static str = "nps";
    const CONCURRENCY: usize = 1;

    fn get_key(&self) -> String {
        match self {
            Self::ImportCatalog => "catalog".to_owned(),
            Self::ImportBoundary { park_code } => format!("boundary/{park_code}"),
            Self::MatchPlaces => "match".to_owned(),
        }
    }

    async fn run(self, state: AppState) -> Result<(), JobError> {
        let Some(config) = &state.config.nps else {
            return Ok(());
        };
        let client = NpsClient::new(&state, config);
        match self {
            Self::ImportCatalog => import_catalog(&state, &client).await,
            Self::ImportBoundary { park_code } => {
                let polygons = client.fetch_boundary(&park_code).await?;
                Ok(catalog::store_boundary(&state.pool, &park_code, &polygons).await?)
            }
            Self::MatchPlaces => matching::match_places(&state.pool).await,
        }
    }
}

async fn import_catalog(state: &AppState, client: &NpsClient<'_>) -> Result<(), JobError> {
    if !fetch_status(&state.pool).await?.is_catalog_due {
        return Ok(());
    }
    let (parks, places) = (client.fetch_parks().await?, client.fetch_places().await?);
    for park in &parks {
        NpsJob::ImportBoundary {
            park_code: park.park_code.clone(),
        }
        .enqueue(state)
        .await?;
    }
    catalog::replace_entries(&state.pool, parks, places).await?;
    Ok(NpsJob::MatchPlaces.enqueue(state).await?)
}

#[expect(clippy::struct_excessive_bools, reason = "the flags are independent")]
struct Status {
    has_catalog: bool,
    is_key_rejected: bool,
    is_catalog_due: bool,
    is_match_due: bool,
}

async fn fetch_status(pool: &PgPool) -> Result<Status, sqlx::Error> {
    sqlx::query_as!(
        Status,
        r#"SELECT catalog_fetched_at IS NOT NULL AS "has_catalog!", is_key_rejected,
                  coalesce(catalog_fetched_at < now() - make_interval(days => $1), true) AS "is_catalog_due!",
                  matched_dataset_version IS DISTINCT FROM version AS "is_match_due!"
           FROM nps_status, dataset_version"#,
        CATALOG_LIFETIME_DAYS,
    )
    .fetch_one(pool)
    .await
}

/// Enqueues the weekly import, and a match whenever either side has changed.
pub async fn run_scheduler(state: AppState, shutdown: CancellationToken) {
    while !shutdown.is_cancelled() {
        if let Err(error) = enqueue_due_jobs(&state).await {
            tracing::warn!(
                "cannot schedule park jobs: {}",
                database::describe_error(&error)
            );
        }
        shutdown
            .run_until_cancelled(tokio::time::sleep(SCHEDULER_INTERVAL))
            .await;
    }
}

async fn enqueue_due_jobs(state: &AppState) -> Result<(), sqlx::Error> {
    let status = fetch_status(&state.pool).await?;
    if status.is_catalog_due {
        NpsJob::ImportCatalog.enqueue(state).await?;
    }
    if status.has_catalog && status.is_match_due {
        NpsJob::MatchPlaces.enqueue(state).await?;
    }
    Ok(())
}

/// Starts a match if one is due, and waits for it until `deadline`. Returns whether `place` can
/// still get a record.
pub(super) async fn request_match(
    state: &AppState,
    place: &StoredPlace,
    deadline: Instant,
) -> Result<bool, sqlx::Error> {
    if state.config.nps.is_none() || (EASTERNMOST_LON..WESTERNMOST_LON).contains(&place.lon) {
        return Ok(false);
    }
    let status = fetch_status(&state.pool).await?;
    if !status.has_catalog {
        return Ok(!status.is_key_rejected);
    }
    if !status.is_match_due {
        return Ok(false);
    }
    NpsJob::MatchPlaces.enqueue(state).await?;
    timeout_at(deadline, state.jobs.wait_for_attempt(&NpsJob::MatchPlaces))
        .await
        .unwrap_or(Ok(()))?;
    Ok(fetch_status(&state.pool).await?.is_match_due)
}
