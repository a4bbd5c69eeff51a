//! The stored outcome of looking for a place's article.

use sqlx::PgPool;

use super::{article::Article, resolve::LINK_KEYS};
use crate::{
    language::ENGLISH,
    sources::store::{self, RecordOrigin, StoredPlace},
};

const ARTICLE_LIFETIME_DAYS: i32 = 30;
const MISS_LIFETIME_DAYS: i32 = 7;

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum LookupStatus {
    Missing,
    /// The result is served while a job refreshes it.
    Expired,
    Current,
}

pub async fn fetch_status(
    pool: &PgPool,
    place: &StoredPlace,
    reader_language: &str,
) -> Result<LookupStatus, sqlx::Error> {
    let is_current = sqlx::query_scalar!(
        r#"SELECT expires_at > now() AS "is_current!" FROM wikipedia_lookups
           WHERE place_id = $1 AND reader_language = $2 AND fingerprint = $3"#,
        place.id,
        reader_language,
        build_fingerprint(place),
    );
    Ok(match is_current.fetch_optional(pool).await? {
        None => LookupStatus::Missing,
        Some(false) => LookupStatus::Expired,
        Some(true) => LookupStatus::Current,
    })
}

pub async fn store_result(
    pool: &PgPool,
    place: &StoredPlace,
    reader_language: &str,
    article: Option<Article>,
) -> Result<(), sqlx::Error> {
    let fingerprint = build_fingerprint(place);
    let mut transaction = pool.begin().await?;
    // Lookups of one place in several languages must not delete each other's articles.
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(hashtextextended($1, 0))",
        place.id
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "INSERT INTO wikipedia_lookups (place_id, reader_language, fingerprint, article_language, expires_at)
         SELECT id, $2, $3, $4, now() + make_interval(days => $5) FROM places WHERE id = $1
         ON CONFLICT (place_id, reader_language) DO UPDATE
         SET fingerprint = excluded.fingerprint, article_language = excluded.article_language,
             expires_at = excluded.expires_at",
        place.id,
        reader_language,
        fingerprint,
        article.as_ref().map(|article| article.language.as_str()),
        if article.is_some() { ARTICLE_LIFETIME_DAYS } else { MISS_LIFETIME_DAYS },
    )
    .execute(&mut *transaction)
    .await?;
    if let Some(article) = article {
        let is_fallback = ![reader_language, ENGLISH].contains(&article.language.as_str());
        let record = article.into_record(&place.id);
        store::upsert_record(
            &mut *transaction,
            &record,
            RecordOrigin::Upstream { is_fallback },
        )
        .await?;
    }
    sqlx::query!(
        "WITH voided AS (DELETE FROM wikipedia_lookups WHERE place_id = $1 AND fingerprint <> $2)
         DELETE FROM source_records
         WHERE place_id = $1 AND provider = 'encyclopedia' AND NOT is_operator_supplied
           AND NOT EXISTS (SELECT FROM wikipedia_lookups
                           WHERE place_id = $1 AND fingerprint = $2 AND article_language = language)",
        place.id,
        fingerprint,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await
}

fn build_fingerprint(place: &StoredPlace) -> String {
    let [wikidata, wikipedia] = LINK_KEYS.map(|key| place.tags.get(key).map_or("", String::as_str));
    format!("{wikidata}|{wikipedia}|{}", place.name)
}
