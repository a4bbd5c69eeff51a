//! The `walk_features` table.

use std::borrow::Cow;

use geo::Rect;
use rustc_hash::FxHashMap;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};

use super::extract::WalkElement;
use super::feature::WalkFeature;
use crate::import::{ImportScope, RowKey};

const INSERT_BATCH_ROW_COUNT: usize = 10_000;

/// postcard writes fields and variants by position. After a release, a change to any type in
/// `feature.rs` therefore needs a new variant here.
#[derive(Serialize, Deserialize)]
enum StoredFeatures<'a> {
    Version1(Cow<'a, [WalkFeature]>),
}

pub fn decode_features(bytes: &[u8]) -> Result<Vec<WalkFeature>, sqlx::Error> {
    let StoredFeatures::Version1(features) =
        postcard::from_bytes_exact(bytes).map_err(|error| sqlx::Error::Decode(error.into()))?;
    Ok(features.into_owned())
}

/// Reads in one statement, so that the rows belong to one dataset version. Their order is fixed,
/// which makes every process build the same graph.
pub async fn load_encoded_features(
    pool: &PgPool,
    bounds: Rect,
) -> Result<Vec<Vec<u8>>, sqlx::Error> {
    sqlx::query_scalar!(
        "SELECT features FROM walk_features
         WHERE bounds && box(point($1, $2), point($3, $4))
            OR bounds && box(point($1 - 360, $2), point($3 - 360, $4))
            OR bounds && box(point($1 + 360, $2), point($3 + 360, $4))
         ORDER BY id",
        bounds.min().x,
        bounds.min().y,
        bounds.max().x,
        bounds.max().y,
    )
    .fetch_all(pool)
    .await
}

/// Replaces the stored rows that `scope` covers by `elements`.
pub async fn store_walk_elements(
    connection: &mut PgConnection,
    scope: &ImportScope,
    mut elements: Vec<WalkElement>,
) -> Result<(), sqlx::Error> {
    let keys: Vec<RowKey> = elements
        .iter()
        .map(|element| RowKey {
            id: scope.format_id(element.id),
            is_clipped: element.is_clipped,
        })
        .collect();
    for element in &mut elements {
        element.map_node_ids(|id| scope.map_id(id));
    }
    complete_clipped_ways(connection, &keys, &mut elements).await?;
    let retained_ids = scope
        .delete_outdated_rows(connection, "walk_features", &keys)
        .await?;
    let rows: Vec<_> = keys
        .iter()
        .zip(&elements)
        .filter(|(key, _)| !retained_ids.contains(&key.id))
        .collect();
    for batch in rows.chunks(INSERT_BATCH_ROW_COUNT) {
        insert_rows(connection, scope.extract_id, batch).await?;
    }
    Ok(())
}

/// Neighbouring extracts can each hold a part of a way, and the segment between the parts is in
/// neither.
async fn complete_clipped_ways(
    connection: &mut PgConnection,
    keys: &[RowKey],
    elements: &mut [WalkElement],
) -> Result<(), sqlx::Error> {
    let mut clipped: FxHashMap<&str, &mut WalkElement> = keys
        .iter()
        .zip(elements)
        .filter(|(key, _)| key.is_clipped)
        .map(|(key, element)| (key.id.as_str(), element))
        .collect();
    let ids: Vec<String> = clipped.keys().map(|&id| id.to_owned()).collect();
    let rows = sqlx::query!(
        "SELECT id, features FROM walk_features WHERE id = ANY($1) AND is_clipped",
        &ids
    )
    .fetch_all(connection)
    .await?;
    for row in rows {
        let stored_features = decode_features(&row.features)?;
        if let Some(element) = clipped.get_mut(row.id.as_str()) {
            element.add_missing_nodes(&stored_features);
        }
    }
    Ok(())
}

async fn insert_rows(
    connection: &mut PgConnection,
    extract_id: i32,
    rows: &[(&RowKey, &WalkElement)],
) -> Result<(), sqlx::Error> {
    let list_column = |get_value: fn(&WalkElement) -> f64| -> Vec<f64> {
        rows.iter().map(|(_, element)| get_value(element)).collect()
    };
    let features: Vec<Vec<u8>> = rows
        .iter()
        .map(|(_, element)| {
            postcard::to_vec(&StoredFeatures::Version1(Cow::Borrowed(&element.features)))
        })
        .collect::<Result<_, _>>()
        .map_err(|error| sqlx::Error::Encode(error.into()))?;
    sqlx::query!(
        "INSERT INTO walk_features (id, extract_id, lat, lon, is_clipped, bounds, features)
         SELECT id, $1, lat, lon, is_clipped, box(point(west, south), point(east, north)), features
         FROM unnest($2::text[], $3::float8[], $4::float8[], $5::bool[], $6::float8[], $7::float8[],
                     $8::float8[], $9::float8[], $10::bytea[])
             AS rows (id, lat, lon, is_clipped, west, south, east, north, features)",
        extract_id,
        &rows
            .iter()
            .map(|(key, _)| key.id.clone())
            .collect::<Vec<_>>(),
        &list_column(|element| element.position.to_coord().y),
        &list_column(|element| element.position.to_coord().x),
        &rows
            .iter()
            .map(|(key, _)| key.is_clipped)
            .collect::<Vec<_>>(),
        &list_column(|element| element.bounds.min().x),
        &list_column(|element| element.bounds.min().y),
        &list_column(|element| element.bounds.max().x),
        &list_column(|element| element.bounds.max().y),
        &features,
    )
    .execute(connection)
    .await?;
    Ok(())
}
