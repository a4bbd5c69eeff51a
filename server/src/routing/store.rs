//! The `walk_features` table.

use std::borrow::Cow;

use geo::Rect;
use rustc_hash::FxHashMap;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};

use super::extract::WalkElement;
use super::feature::WalkFeature;
use crate::import::{CopyBuffer, ImportScope, RowKey, copy_rows};

/// postcard writes fields and variants by position. After a release, a change to any type in
/// `feature.rs` therefore needs a new variant here.
#[derive(Serialize, Deserialize)]
enum StoredFeatures<'a> {
    Version1(Cow<'a, [WalkFeature]>),
}

fn encode_features(features: &[WalkFeature]) -> Result<Vec<u8>, sqlx::Error> {
    postcard::to_vec(&StoredFeatures::Version1(Cow::Borrowed(features)))
        .map_err(|error| sqlx::Error::Encode(error.into()))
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
        .map(|element| scope.build_key(element.id, element.is_clipped))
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
        .map(|(key, element)| Ok((key, element, encode_features(&element.features)?)))
        .collect::<Result<_, sqlx::Error>>()?;
    let statement = "COPY walk_features (id, extract_id, lat, lon, is_clipped, bounds, features)
                     FROM STDIN (FORMAT binary)";
    copy_rows(
        connection,
        statement,
        &rows,
        |(key, element, features), buffer| {
            write_row(buffer, scope.extract_id, key, element, features);
        },
    )
    .await?;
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

fn write_row(
    buffer: &mut CopyBuffer,
    extract_id: i32,
    key: &RowKey,
    element: &WalkElement,
    features: &[u8],
) {
    let (point, min, max) = (
        element.position.to_coord(),
        element.bounds.min(),
        element.bounds.max(),
    );
    buffer
        .start_row(7)
        .write_bytes(&key.id)
        .write_i32(extract_id)
        .write_f64(point.y)
        .write_f64(point.x)
        .write_bool(key.is_clipped)
        .write_bytes(
            [max.x, max.y, min.x, min.y]
                .map(f64::to_be_bytes)
                .as_flattened(),
        )
        .write_bytes(features);
}
