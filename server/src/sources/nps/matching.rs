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

/// Replaces the records of the places imported since the last match, in one transaction. After a
/// change of the catalogue, that is all places.
pub async fn match_places(pool: &PgPool) -> Result<(), JobError> {
    let mut transaction = pool.begin().await?;
    // With the status row locked, a catalogue change waits and then marks the match as due again.
    let matched_version =
        sqlx::query_scalar!("SELECT matched_dataset_version FROM nps_status FOR UPDATE")
            .fetch_one(&mut *transaction)
            .await?;
    // The shared lock keeps out imports, whose deletions could otherwise deadlock with this match.
    sqlx::query!(
        "UPDATE nps_status
         SET matched_dataset_version = (SELECT version FROM dataset_version FOR SHARE)"
    )
    .execute(&mut *transaction)
    .await?;
    let extract_ids = sqlx::query_scalar!(
        "SELECT id FROM extracts WHERE dataset_version > $1",
        matched_version.unwrap_or_default(),
    )
    .fetch_all(&mut *transaction)
    .await?;
    let candidates = fetch_candidates(&mut transaction, &extract_ids).await?;
    let candidate_ids: Vec<String> = candidates
        .iter()
        .map(|candidate| candidate.place_id.clone())
        .collect();
    let places = store::fetch_places(&mut *transaction, &candidate_ids).await?;
    let (place_ids, entry_ids) = spawn_blocking(move || rank_matches(candidates, &places)).await?;
    sqlx::query!(
        "DELETE FROM source_records USING places
         WHERE provider = 'parkAuthority' AND NOT is_operator_supplied
           AND places.id = place_id AND extract_id = ANY($1)",
        &extract_ids,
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

/// Pairs the places of `extract_ids` with the entries near them, the nearest first. A large park's
/// point can be far from the mapped park, so its boundary counts too.
async fn fetch_candidates(
    connection: &mut PgConnection,
    extract_ids: &[i32],
) -> Result<Vec<Candidate>, sqlx::Error> {
    sqlx::query_as!(
        Candidate,
        r#"SELECT place.id AS "place_id!", entry.id AS entry_id, is_park, title, short_title,
                  ST_DWithin(geometry, location, $3, false) AS "is_at_same_position!"
           FROM (
               SELECT places.id AS place_id, nps_entries.id AS entry_id
               FROM places JOIN nps_entries ON ST_DWithin(geometry, location, $1, false)
               WHERE extract_id = ANY($4) AND (is_park OR ST_DWithin(geometry, location, $2, false))
               UNION
               SELECT places.id, nps_entries.id
               FROM places
               JOIN nps_boundaries ON boundary && geometry::geometry
               JOIN nps_entries ON is_park AND park_codes[1] = park_code
               WHERE extract_id = ANY($4) AND category = 'park'
           ) AS pair
           JOIN places AS place ON place.id = place_id
           JOIN nps_entries AS entry ON entry.id = entry_id
           ORDER BY location <-> ST_Point(lon, lat)::geography, entry.id"#,
        PARK_RADIUS_M,
        PLACE_RADIUS_M,
        SAME_POSITION_RADIUS_M,
        extract_ids,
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
