//! Fetches and imports one tile, within the usage policy of the public Overpass instances.

use std::time::Duration;

use indicatif::ProgressBar;
use reqwest::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use url::Url;

use super::Tile;
use super::overpass::{self, OverpassError};
use crate::import::{self, ImportError, Origin};
use crate::jobs::{Job, JobError};
use crate::osm::OsmData;
use crate::state::AppState;
use crate::upstream::UpstreamError;

/// The policy's least pause after status 429. An overloaded server gets the same.
const MIN_PAUSE: Duration = Duration::from_secs(30);

#[derive(Clone, Serialize, Deserialize)]
pub struct TileJob(pub Tile);

impl Job for TileJob {
    const QUEUE: &'static str = "overpass_tile";
    const CONCURRENCY: usize = 1;

    fn get_key(&self) -> String {
        format!("{}/{}", self.0.x, self.0.y)
    }

    async fn run(self, state: AppState) -> Result<(), JobError> {
        let Some(url) = &state.config.overpass_url else {
            return Ok(());
        };
        if super::find_tiles_to_fetch(&state.pool, &[self.0])
            .await?
            .is_empty()
        {
            return Ok(());
        }
        let data = fetch_within_policy(&state, url, self.0).await?;
        let origin = Origin::OnDemand(self.0);
        import::import_data(&state.pool, data, origin, &ProgressBar::hidden()).await?;
        Ok(())
    }
}

async fn fetch_within_policy(state: &AppState, url: &Url, tile: Tile) -> Result<OsmData, JobError> {
    // The row lock is held during the request, so all processes together send one at a time.
    let mut transaction = state.pool.begin().await?;
    let pause_seconds = sqlx::query_scalar!(
        r#"SELECT extract(epoch FROM paused_until - clock_timestamp())::float8 AS "seconds!"
           FROM overpass_usage FOR UPDATE"#
    )
    .fetch_one(&mut *transaction)
    .await?;
    if let Ok(pause) = Duration::try_from_secs_f64(pause_seconds) {
        return Err(JobError {
            message: "requests to Overpass are paused".to_owned(),
            retry_after: Some(pause),
        });
    }

    let result = overpass::fetch_tile(&state.upstream_client, url, tile).await;
    let pause = result.as_ref().err().and_then(choose_pause);
    record_request(&mut transaction, pause, state.config.overpass_daily_limit).await?;
    transaction.commit().await?;
    result.map_err(|error| JobError {
        message: error.to_string(),
        retry_after: pause,
    })
}

fn choose_pause(error: &OverpassError) -> Option<Duration> {
    let OverpassError::Upstream(UpstreamError::Status {
        status,
        retry_after,
    }) = error
    else {
        return None;
    };
    let is_overloaded = matches!(
        *status,
        StatusCode::TOO_MANY_REQUESTS | StatusCode::GATEWAY_TIMEOUT
    );
    is_overloaded.then_some(MIN_PAUSE).max(*retry_after)
}

/// The request that reaches `daily_limit` pauses all others until the next day.
async fn record_request(
    connection: &mut PgConnection,
    pause: Option<Duration>,
    daily_limit: i32,
) -> Result<(), sqlx::Error> {
    sqlx::query!(
        "UPDATE overpass_usage
         SET request_count = CASE WHEN day = current_date THEN request_count + 1 ELSE 1 END,
             day = current_date"
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE overpass_usage
         SET paused_until = greatest(
             paused_until,
             clock_timestamp() + make_interval(secs => $1),
             CASE WHEN request_count >= $2 THEN day + 1 END)",
        pause.map(|pause| pause.as_secs_f64()),
        daily_limit,
    )
    .execute(connection)
    .await?;
    Ok(())
}

impl From<ImportError> for JobError {
    fn from(error: ImportError) -> Self {
        match error {
            ImportError::Database(error) => error.into(),
            other => Self {
                message: other.to_string(),
                retry_after: None,
            },
        }
    }
}
