//! `import-sources`: records that the operator supplies in a JSON file.

use std::{
    collections::HashMap,
    io,
    path::{Path, PathBuf},
};

use sqlx::PgPool;
use url::Url;

use super::store::{self, NewRecord, RecordOrigin};
use crate::language::Language;

#[derive(Debug, thiserror::Error)]
pub enum RecordImportError {
    #[error("cannot read {path}: {source}")]
    Read { path: PathBuf, source: io::Error },
    #[error("{path} is not a JSON array of source records: {source}")]
    Syntax {
        path: PathBuf,
        source: serde_json::Error,
    },
    #[error("record {number} is invalid, so nothing was imported: {reason}")]
    InvalidRecord { number: usize, reason: String },
    #[error("cannot store the records: {0}")]
    Database(#[from] sqlx::Error),
}

/// Stores all records of the file or none, and returns their count. A record replaces the one
/// with the same place, provider and language.
pub async fn import_records(pool: &PgPool, path: &Path) -> Result<usize, RecordImportError> {
    let json = tokio::fs::read_to_string(path)
        .await
        .map_err(|source| RecordImportError::Read {
            path: path.to_owned(),
            source,
        })?;
    let records: Vec<NewRecord> = serde_json::from_str(json.trim_start_matches('\u{feff}'))
        .map_err(|source| RecordImportError::Syntax {
            path: path.to_owned(),
            source,
        })?;

    let mut transaction = pool.begin().await?;
    sqlx::query!("UPDATE dataset_version SET version = version + 1")
        .execute(&mut *transaction)
        .await?;
    let mut numbers_by_key = HashMap::new();
    for (number, record) in (1..).zip(records) {
        let reject = |reason| RecordImportError::InvalidRecord { number, reason };
        let record = normalize_record(&record).map_err(reject)?;
        let key = (
            record.place_id.clone(),
            record.provider,
            record.language.clone(),
        );
        if let Some(earlier) = numbers_by_key.insert(key, number) {
            return Err(reject(format!(
                "record {earlier} has the same placeId, provider and language"
            )));
        }
        if !store::upsert_record(&mut *transaction, &record, RecordOrigin::Operator).await? {
            return Err(reject(format!(
                "no place has the id {}; import its extract first",
                record.place_id
            )));
        }
    }
    transaction.commit().await?;
    Ok(numbers_by_key.len())
}

fn normalize_record(record: &NewRecord) -> Result<NewRecord, String> {
    Ok(NewRecord {
        place_id: normalize_text("placeId", &record.place_id)?,
        title: normalize_text("title", &record.title)?,
        text: normalize_text("text", &record.text)?,
        license: normalize_text("license", &record.license)?,
        url: normalize_url("url", &record.url)?,
        license_url: normalize_url("licenseUrl", &record.license_url)?,
        language: record
            .language
            .parse::<Language>()
            .map_err(|error| error.to_string())?
            .code,
        provider: record.provider,
    })
}

fn normalize_text(field: &str, value: &str) -> Result<String, String> {
    match value.trim() {
        "" => Err(format!("{field} is empty")),
        value if value.contains('\0') => Err(format!("{field} contains a NUL character")),
        value => Ok(value.replace("\r\n", "\n")),
    }
}

fn normalize_url(field: &str, value: &str) -> Result<String, String> {
    let url = Url::parse(value).ok().filter(|url| url.scheme() == "https");
    url.map(String::from)
        .ok_or_else(|| format!("{field} must be an https:// URL"))
}
