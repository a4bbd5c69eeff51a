use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Listed in priority order.
#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "text", rename_all = "camelCase")]
pub enum SourceProvider {
    ParkAuthority,
    Encyclopedia,
    MapProvider,
}

pub fn format_source_id(place_id: &str, provider: SourceProvider, language: &str) -> String {
    let provider = match provider {
        SourceProvider::ParkAuthority => "park",
        SourceProvider::Encyclopedia => "wiki",
        SourceProvider::MapProvider => "map",
    };
    format!("{place_id}:{provider}:{language}")
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SourceRecord {
    pub id: String,
    pub place_id: String,
    pub provider: SourceProvider,
    pub title: String,
    /// Plain text without headings. Blank lines separate paragraphs.
    pub text: String,
    /// Always HTTPS.
    pub url: String,
    pub license: String,
    pub license_url: String,
    /// The language of `text`.
    pub language: String,
    pub fetched_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SourcesResponse {
    /// In priority order, and never empty.
    pub sources: Vec<SourceRecord>,
    /// An upstream has not answered yet, so the client should ask again.
    pub has_pending_sources: bool,
}
