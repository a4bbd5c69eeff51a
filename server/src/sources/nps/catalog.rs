//! Stores the service's parks, places and boundaries.

use serde::Serialize;
use sqlx::{PgPool, types::Json};
use url::Url;

use super::client::{Polygons, Record};
use crate::{coordinate::Coordinate, jobs::JobError, sources::text};

/// Shorter texts are placeholders, or captions such as "This is an information panel."
const MIN_TEXT_CHARS: usize = 60;

#[derive(Serialize)]
struct Entry {
    id: String,
    is_park: bool,
    park_codes: Vec<String>,
    title: String,
    short_title: Option<String>,
    text: String,
    url: String,
    lat: f64,
    lon: f64,
}

pub async fn replace_entries(
    pool: &PgPool,
    parks: Vec<Record>,
    places: Vec<Record>,
) -> Result<(), JobError> {
    let entries: Vec<Entry> = tokio::task::spawn_blocking(|| {
        let parks = parks.into_iter().filter_map(|park| build_entry(park, true));
        parks
            .chain(
                places
                    .into_iter()
                    .filter_map(|place| build_entry(place, false)),
            )
            .collect()
    })
    .await?;

    let mut transaction = pool.begin().await?;
    sqlx::query!(
        "UPDATE nps_status
         SET catalog_fetched_at = now(), is_key_rejected = false, matched_dataset_version = NULL"
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!("DELETE FROM nps_entries")
        .execute(&mut *transaction)
        .await?;
    sqlx::query!(
        "INSERT INTO nps_entries (id, is_park, park_codes, title, short_title, text, url, location)
         SELECT id, is_park, park_codes, title, short_title, text, url, ST_Point(lon, lat)::geography
         FROM jsonb_to_recordset($1) AS entry (id text, is_park boolean, park_codes text[], title text,
                                               short_title text, text text, url text, lat float8, lon float8)
         ON CONFLICT (id) DO NOTHING",
        Json(entries) as _,
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}

/// Repairs invalid polygons. Some store separate parts as holes, which the even-odd rule restores.
pub async fn store_boundary(
    pool: &PgPool,
    park_code: &str,
    polygons: &[Polygons],
) -> Result<(), sqlx::Error> {
    sqlx::query!(
        "WITH changed AS (
             INSERT INTO nps_boundaries AS stored (park_code, boundary)
             SELECT $1, ST_Union(ST_CollectionExtract(ST_MakeValid(ST_Force2D(ST_GeomFromGeoJSON(geometry))), 3))
             FROM jsonb_array_elements($2) AS geometry
             ON CONFLICT (park_code) DO UPDATE SET boundary = excluded.boundary, fetched_at = now()
             WHERE stored.boundary IS DISTINCT FROM excluded.boundary
             RETURNING park_code
         )
         UPDATE nps_status SET matched_dataset_version = NULL WHERE EXISTS (SELECT FROM changed)",
        park_code,
        Json(polygons) as _,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Returns `None` for a record without a position, a story or a link.
fn build_entry(record: Record, is_park: bool) -> Option<Entry> {
    let Coordinate { lat, lon } = parse_position(&record)?;
    let url = parse_link(&record.url)?;
    let text = [&record.body_text, &record.description]
        .into_iter()
        .map(|html| text::convert_html(html))
        .find(|text| text.chars().count() >= MIN_TEXT_CHARS)?;
    let related_codes = record
        .related_parks
        .into_iter()
        .flatten()
        .map(|park| park.park_code);
    Some(Entry {
        id: record.id,
        is_park,
        park_codes: if is_park {
            vec![record.park_code]
        } else {
            related_codes.collect()
        },
        title: record.title,
        short_title: is_park.then_some(record.name),
        text,
        url,
        lat,
        lon,
    })
}

/// Older records have only `latLong`, in the form `lat:38.9, long:-77.0`.
fn parse_position(record: &Record) -> Option<Coordinate> {
    let (lat, lon) = if record.latitude.is_empty() {
        let (lat, lon) = record.lat_long.strip_prefix("lat:")?.split_once(',')?;
        (lat, lon.trim().strip_prefix("long:")?)
    } else {
        (record.latitude.as_str(), record.longitude.as_str())
    };
    Coordinate {
        lat: lat.trim().parse().ok()?,
        lon: lon.trim().parse().ok()?,
    }
    .validate()
    .ok()
}

/// The app opens this link, so it must be an HTTPS page of the service.
fn parse_link(value: &str) -> Option<String> {
    let mut url = Url::parse(value).ok()?;
    url.set_scheme("https").ok()?;
    let host = url.host_str()?;
    (host == "nps.gov" || host.ends_with(".nps.gov")).then(|| url.into())
}
