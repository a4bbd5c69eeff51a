//! Gives a place the entry that describes it: the same name, nearby, and inside a park.

use std::collections::HashMap;

use sqlx::{PgConnection, PgPool};
use tokio::task::spawn_blocking;

use crate::{
    jobs::JobError,
    language::ENGLISH,
    places::model::PlaceCategory,
    sources::{
        model::SourceProvider,
        names::{self, NameMatch},
        store::{self, NewRecord, RecordOrigin, StoredPlace},
    },
};

const LICENSE: &str = "Public domain (no claim to original U.S. Government works)";
const LICENSE_URL: &str = "https://www.nps.gov/aboutus/disclaimer.htm";

const PLACE_RADIUS_M: f64 = 300.0;
const SAME_POSITION_RADIUS_M: f64 = 30.0;
const PARK_RADIUS_M: f64 = 1000.0;
/// About 50 m. The service's boundaries and the map's outlines do not coincide.
const BOUNDARY_TOLERANCE_DEG: f64 = 0.0005;

struct Candidate {
    place_id: String,
    entry_id: String,
    is_park: bool,
    title: String,
    short_title: Option<String>,
    /// The entry's point is on or next to the place's footprint.
    is_at_same_position: bool,
}

/// Replaces all of the service's records in one transaction.
pub async fn match_places(pool: &PgPool) -> Result<(), JobError> {
    let mut transaction = pool.begin().await?;
    // This locks the status row, so a catalogue change waits and then marks the match as due again.
    sqlx::query!(
        "UPDATE nps_status SET matched_dataset_version = (SELECT version FROM dataset_version)"
    )
    .execute(&mut *transaction)
    .await?;
    let candidates = fetch_candidates(&mut transaction).await?;
    let candidate_ids: Vec<String> = candidates
        .iter()
        .map(|candidate| candidate.place_id.clone())
        .collect();
    let places = store::fetch_places(&mut *transaction, &candidate_ids).await?;
    let (place_ids, entry_ids) = spawn_blocking(move || rank_matches(candidates, &places)).await?;
    sqlx::query!(
        "DELETE FROM source_records WHERE provider = 'parkAuthority' AND NOT is_operator_supplied"
    )
    .execute(&mut *transaction)
    .await?;
    for record in select_records(&mut transaction, &place_ids, &entry_ids).await? {
        store::upsert_record(
            &mut *transaction,
            &record,
            RecordOrigin::Upstream { is_fallback: true },
        )
        .await?;
    }
    Ok(transaction.commit().await?)
}

/// Returns parallel lists of place ids and entry ids, the better matches first.
fn rank_matches(candidates: Vec<Candidate>, places: &[StoredPlace]) -> (Vec<String>, Vec<String>) {
    let places: HashMap<&str, &StoredPlace> = places
        .iter()
        .map(|place| (place.id.as_str(), place))
        .collect();
    let mut matches: Vec<(NameMatch, Candidate)> = candidates
        .into_iter()
        .filter_map(|candidate| {
            let place = places.get(candidate.place_id.as_str())?;
            Some((compare_names(&candidate, place)?, candidate))
        })
        .collect();
    // A place's own page tells more than the overview of a park with the same name.
    matches.sort_by_key(|(name_match, candidate)| (*name_match, candidate.is_park));
    matches
        .into_iter()
        .map(|(_, candidate)| (candidate.place_id, candidate.entry_id))
        .unzip()
}

fn compare_names(candidate: &Candidate, place: &StoredPlace) -> Option<NameMatch> {
    // A park's short name is often a person's, and so also that of a statue in it.
    let is_whole_site = matches!(place.category, PlaceCategory::Park | PlaceCategory::Fort);
    let short_title = candidate.short_title.as_ref().filter(|_| is_whole_site);
    let titles = [&candidate.title].into_iter().chain(short_title);
    let name_match = titles
        .filter_map(|title| names::match_title(title, place.list_names()))
        .min();
    name_match.or_else(|| is_positional_match(candidate, place).then_some(NameMatch::Positional))
}

fn is_positional_match(candidate: &Candidate, place: &StoredPlace) -> bool {
    candidate.is_at_same_position
        && if place.is_unnamed() {
            candidate.is_park
        } else {
            names::differs_by_one_word(&candidate.title, &place.name)
        }
}

/// Pairs each entry with the places near it, the nearest first. A large park's point can be far
/// from the mapped park, so its boundary counts too.
async fn fetch_candidates(connection: &mut PgConnection) -> Result<Vec<Candidate>, sqlx::Error> {
    sqlx::query_as!(
        Candidate,
        r#"SELECT place.id AS "place_id!", entry.id AS entry_id, is_park, title, short_title,
                  ST_DWithin(geometry, location, $3, false) AS "is_at_same_position!"
           FROM nps_entries AS entry
           LEFT JOIN nps_boundaries ON is_park AND park_code = park_codes[1]
           CROSS JOIN LATERAL (
               SELECT id FROM places
               WHERE ST_DWithin(geometry, location, CASE WHEN is_park THEN $1::float8 ELSE $2::float8 END, false)
               UNION
               SELECT id FROM places WHERE category = 'park' AND geometry && boundary::geography
           ) AS nearby
           JOIN places AS place ON place.id = nearby.id
           ORDER BY location <-> ST_Point(lon, lat)::geography, entry.id"#,
        PARK_RADIUS_M,
        PLACE_RADIUS_M,
        SAME_POSITION_RADIUS_M,
    )
    .fetch_all(connection)
    .await
}

/// Keeps each place's first match, if the place is inside a park. Where one of the entry's parks
/// has no boundary, the service's own word is taken.
async fn select_records(
    connection: &mut PgConnection,
    place_ids: &[String],
    entry_ids: &[String],
) -> Result<Vec<NewRecord>, sqlx::Error> {
    sqlx::query!(
        "SELECT DISTINCT ON (places.id) places.id, title, text, url
         FROM unnest($1::text[], $2::text[]) WITH ORDINALITY AS pair (place_id, entry_id, rank)
         JOIN places ON places.id = place_id
         JOIN nps_entries ON nps_entries.id = entry_id
         WHERE EXISTS (SELECT FROM nps_boundaries WHERE ST_DWithin(boundary, places.geometry::geometry, $3))
            OR NOT park_codes <@ ARRAY(SELECT park_code FROM nps_boundaries WHERE boundary IS NOT NULL)
         ORDER BY places.id, rank",
        place_ids,
        entry_ids,
        BOUNDARY_TOLERANCE_DEG,
    )
    .map(|row| NewRecord {
        place_id: row.id,
        provider: SourceProvider::ParkAuthority,
        title: row.title,
        text: row.text,
        url: row.url,
        license: LICENSE.to_owned(),
        license_url: LICENSE_URL.to_owned(),
        language: ENGLISH.to_owned(),
    })
    .fetch_all(connection)
    .await
}
