//! Wikipedia articles: looked up by a job on first request, stored, and refreshed.

mod article;
mod client;
mod lookup;
mod resolve;
mod response;

use serde::{Deserialize, Serialize};
use tokio::time::{Instant, timeout_at};

use self::{client::WikimediaClient, lookup::LookupStatus};
use super::store::{self, StoredPlace};
use crate::{
    database,
    http::rate_limit::Client,
    jobs::{Job, JobError},
    language::Language,
    places::model::Place,
    state::AppState,
};

/// How many of a response's most notable places get their article before anyone asks for it.
const PREFETCH_COUNT: usize = 10;

#[derive(Clone, Serialize, Deserialize)]
pub struct LookupJob {
    place_id: String,
    reader_language: String,
    /// No request is waiting for the result.
    is_background: bool,
}

impl LookupJob {
    fn new(place: &StoredPlace, language: &Language, is_background: bool) -> Self {
        Self {
            place_id: place.id.clone(),
            reader_language: language.code.clone(),
            is_background,
        }
    }

    /// Joining an unfinished job is free. A new one counts against the client's limit.
    async fn submit(&self, state: &AppState, client: Client) -> Result<(), sqlx::Error> {
        if state.jobs.is_unfinished(self).await? || state.rate_limits.admit_upstream_job(client) {
            state
                .jobs
                .enqueue(self, i32::from(!self.is_background))
                .await?;
        }
        Ok(())
    }
}

impl Job for LookupJob {
    const QUEUE: &'static str = "wikipedia";
    const CONCURRENCY: usize = 3;

    fn get_key(&self) -> String {
        format!("{}/{}", self.place_id, self.reader_language)
    }

    async fn run(self, state: AppState) -> Result<(), JobError> {
        let place = store::fetch_places(&state.pool, &[self.place_id])
            .await?
            .pop();
        let (Some(place), Some(config)) = (place, &state.config.wikipedia) else {
            return Ok(());
        };
        if lookup::fetch_status(&state.pool, &place, &self.reader_language).await?
            == LookupStatus::Current
        {
            return Ok(());
        }
        let client = WikimediaClient::new(&state, config, self.is_background);
        let article = resolve::find_article(&client, &place, &self.reader_language).await?;
        Ok(lookup::store_result(&state.pool, &place, &self.reader_language, article).await?)
    }
}

/// Starts a lookup if one is due, and waits until `deadline` for a first one. Returns whether
/// that is still pending.
pub(super) async fn request_article(
    state: &AppState,
    client: Client,
    place: &StoredPlace,
    language: &Language,
    deadline: Instant,
) -> Result<bool, sqlx::Error> {
    if state.config.wikipedia.is_none() {
        return Ok(false);
    }
    match lookup::fetch_status(&state.pool, place, &language.code).await? {
        LookupStatus::Current => Ok(false),
        LookupStatus::Expired => LookupJob::new(place, language, true)
            .submit(state, client)
            .await
            .map(|()| false),
        LookupStatus::Missing => {
            let job = LookupJob::new(place, language, false);
            job.submit(state, client).await?;
            timeout_at(deadline, state.jobs.wait_for_attempt(&job))
                .await
                .unwrap_or(Ok(()))?;
            Ok(
                lookup::fetch_status(&state.pool, place, &language.code).await?
                    == LookupStatus::Missing,
            )
        }
    }
}

/// Looks up the first of `places` in the background, so that later summaries quote their articles.
pub fn start_prefetch(state: AppState, client: Client, places: &[Place], language: Language) {
    if state.config.wikipedia.is_none() {
        return;
    }
    let ids: Vec<String> = places
        .iter()
        .take(PREFETCH_COUNT)
        .map(|place| place.id.clone())
        .collect();
    tokio::spawn(async move {
        if let Err(error) = prefetch_articles(&state, client, &ids, &language).await {
            tracing::warn!(
                "cannot enqueue prefetch jobs: {}",
                database::describe_error(&error)
            );
        }
    });
}

async fn prefetch_articles(
    state: &AppState,
    client: Client,
    place_ids: &[String],
    language: &Language,
) -> Result<(), sqlx::Error> {
    for place in store::fetch_places(&state.pool, place_ids).await? {
        let is_linked = resolve::LINK_KEYS
            .iter()
            .any(|key| place.tags.contains_key(*key));
        if (is_linked || place.is_unnamed())
            && lookup::fetch_status(&state.pool, &place, &language.code).await?
                != LookupStatus::Current
        {
            LookupJob::new(&place, language, true)
                .submit(state, client)
                .await?;
        }
    }
    Ok(())
}
