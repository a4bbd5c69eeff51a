//! Stored source records, and the places that they describe.

use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::{PgExecutor, PgPool, types::Json};

use super::{
    map_record::{self, PlaceTags},
    model::{SourceProvider, SourceRecord, format_source_id},
    text,
};
use crate::{
    language::Language,
    places::model::{PlaceCategory, PlaceKind},
};

pub struct StoredPlace {
    pub id: String,
    pub name: String,
    /// Translations of `name` by language tag.
    pub names: Json<PlaceTags>,
    pub category: PlaceCategory,
    pub kind: PlaceKind,
    pub feature_type: String,
    pub lat: f64,
    pub lon: f64,
    pub height_m: Option<f32>,
    pub tags: Json<PlaceTags>,
    pub fetched_at: DateTime<Utc>,
}

impl StoredPlace {
    pub fn translate_name(&self, language: &Language) -> &str {
        language
            .list_name_keys()
            .iter()
            .find_map(|key| self.names.get(key))
            .unwrap_or(&self.name)
    }

    pub fn is_unnamed(&self) -> bool {
        map_record::is_unnamed(&self.name, &self.tags)
    }

    /// The names by which an upstream can know the place.
    pub fn list_names(&self) -> impl Iterator<Item = &str> {
        let alternatives = ["official_name", "alt_name", "short_name"]
            .into_iter()
            .filter_map(|key| self.tags.get(key));
        let names = [&self.name].into_iter().chain(self.names.values());
        names
            .map(String::as_str)
            .chain(alternatives.flat_map(|value| value.split(';')))
    }
}

pub async fn fetch_places(
    executor: impl PgExecutor<'_>,
    ids: &[String],
) -> Result<Vec<StoredPlace>, sqlx::Error> {
    sqlx::query_as!(
        StoredPlace,
        r#"SELECT id, name, names AS "names: _", category AS "category: _", kind AS "kind: _", feature_type,
                  lat, lon, height_m::real, tags AS "tags: _", fetched_at
           FROM places WHERE id = ANY($1)"#,
        ids,
    )
    .fetch_all(executor)
    .await
}

/// Fetches each provider's best record for a reader of `language`.
pub async fn fetch_records(
    pool: &PgPool,
    place_id: &str,
    language: &Language,
) -> Result<Vec<SourceRecord>, sqlx::Error> {
    sqlx::query!(
        r#"SELECT provider AS "provider!: SourceProvider", language AS "language!", title AS "title!",
                  text AS "text!", url AS "url!", license AS "license!", license_url AS "license_url!",
                  fetched_at AS "fetched_at!"
           FROM select_source_records($1, $2)"#,
        place_id,
        language.code,
    )
    .map(|row| SourceRecord {
        id: format_source_id(place_id, row.provider, &row.language),
        place_id: place_id.to_owned(),
        provider: row.provider,
        title: row.title,
        text: row.text,
        url: row.url,
        license: row.license,
        license_url: row.license_url,
        language: row.language,
        fetched_at: row.fetched_at,
    })
    .fetch_all(pool)
    .await
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct NewRecord {
    pub place_id: String,
    pub provider: SourceProvider,
    pub title: String,
    pub text: String,
    pub url: String,
    pub license: String,
    pub license_url: String,
    pub language: String,
}

#[derive(Clone, Copy, PartialEq)]
pub enum RecordOrigin {
    Operator,
    /// `is_fallback` is true when the record also serves readers of other languages.
    Upstream {
        is_fallback: bool,
    },
}

/// Inserts or replaces a record. Returns false if its place does not exist, or if an upstream's
/// record would replace the operator's.
pub async fn upsert_record(
    executor: impl PgExecutor<'_>,
    record: &NewRecord,
    origin: RecordOrigin,
) -> Result<bool, sqlx::Error> {
    let result = sqlx::query!(
        "INSERT INTO source_records AS stored (place_id, provider, language, is_fallback, is_operator_supplied,
                                               title, text, summary, url, license, license_url)
         SELECT id, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11 FROM places WHERE id = $1
         ON CONFLICT (place_id, provider, language) DO UPDATE
         SET is_fallback = stored.is_fallback OR excluded.is_fallback,
             is_operator_supplied = excluded.is_operator_supplied,
             title = excluded.title, text = excluded.text, summary = excluded.summary, url = excluded.url,
             license = excluded.license, license_url = excluded.license_url, fetched_at = now()
         WHERE excluded.is_operator_supplied OR NOT stored.is_operator_supplied",
        record.place_id,
        record.provider as SourceProvider,
        record.language,
        origin != RecordOrigin::Upstream { is_fallback: false },
        origin == RecordOrigin::Operator,
        record.title,
        record.text,
        text::extract_summary(&record.text),
        record.url,
        record.license,
        record.license_url,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() > 0)
}
