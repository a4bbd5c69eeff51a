//! Writes places and buildings.

use std::collections::BTreeMap;

use geo::Geometry;
use geozero::{CoordDimensions, ToWkb};
use sqlx::PgConnection;

use super::buildings::Building;
use super::{ImportScope, Landmark, RowKey, copy_rows, names};
use crate::osm::normalize_longitude;
use crate::places::model::{PlaceCategory, PlaceKind};

const WGS84_SRID: i32 = 4326;
const PLACES_PER_STATEMENT: usize = 2000;

#[derive(Debug, Default, Clone, Copy, PartialEq, Eq)]
pub struct PlaceCounts {
    pub added: usize,
    pub updated: usize,
    pub removed: usize,
}

pub async fn store_buildings(
    connection: &mut PgConnection,
    scope: &ImportScope,
    buildings: Vec<Building>,
) -> Result<(), sqlx::Error> {
    let keys: Vec<RowKey> = buildings
        .iter()
        .map(|building| scope.build_key(building.id, building.is_clipped))
        .collect();
    let retained_ids = scope
        .delete_outdated_rows(connection, "buildings", &keys)
        .await?;
    let rows: Vec<(&RowKey, &Building)> = std::iter::zip(&keys, &buildings)
        .filter(|(key, _)| !retained_ids.contains(&key.id))
        .collect();
    let statement = "COPY buildings (id, extract_id, lat, lon, outline, height_m, is_clipped)
                     FROM STDIN (FORMAT binary)";
    copy_rows(connection, statement, &rows, |(key, building), buffer| {
        let outline = building.simplify_outline();
        let vertex = outline.exterior()[0];
        #[expect(clippy::cast_possible_truncation, reason = "heights are small")]
        let height_m = building.height_m.map(|height_m| height_m as f32);
        buffer
            .start_row(7)
            .write_bytes(&key.id)
            .write_i32(scope.extract_id)
            .write_f64(vertex.y)
            .write_f64(vertex.x)
            .write_bytes(encode_geometry(&outline.into()))
            .write_optional_f32(height_m)
            .write_bool(key.is_clipped);
    })
    .await?;
    Ok(())
}

pub async fn store_places(
    connection: &mut PgConnection,
    scope: &ImportScope,
    landmarks: &[Landmark],
) -> Result<PlaceCounts, sqlx::Error> {
    let keys: Vec<RowKey> = landmarks
        .iter()
        .map(|landmark| scope.build_key(landmark.id, landmark.is_clipped))
        .collect();
    let changes = scope.plan_changes(connection, "places", &keys).await?;
    sqlx::query!("DELETE FROM places WHERE id = ANY($1)", &changes.removed)
        .execute(&mut *connection)
        .await?;
    let rows: Vec<&Landmark> = std::iter::zip(&keys, landmarks)
        .filter(|(key, _)| !changes.retained.contains(&key.id))
        .map(|(_, landmark)| landmark)
        .collect();
    for batch in rows.chunks(PLACES_PER_STATEMENT) {
        upsert_places(connection, scope, batch).await?;
    }
    // One extract can hold a landmark's node, and its neighbour the node and the outline.
    for extract_ids in [&[scope.extract_id], &scope.overlapping_extract_ids[..]] {
        sqlx::query!(
            "DELETE FROM places
             WHERE id IN (SELECT unnest(merged_ids) FROM places WHERE extract_id = ANY($1))",
            extract_ids,
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(PlaceCounts {
        added: rows.len() - changes.replaced.len(),
        updated: changes.replaced.len(),
        removed: changes.removed.len(),
    })
}

/// A row of `places`, as `jsonb_populate_recordset` reads it.
#[derive(serde::Serialize)]
struct PlaceRow<'a> {
    id: String,
    name: &'a str,
    names: BTreeMap<&'a str, &'a str>,
    category: PlaceCategory,
    feature_type: &'static str,
    kind: PlaceKind,
    lat: f64,
    lon: f64,
    feature_lat: f64,
    feature_lon: f64,
    height_m: Option<f64>,
    estimated_height_m: Option<f64>,
    estimated_width_m: Option<f64>,
    notability: i32,
    tags: BTreeMap<&'a str, &'a str>,
    merged_ids: Vec<String>,
    is_clipped: bool,
}

impl<'a> PlaceRow<'a> {
    fn new(landmark: &'a Landmark, scope: &ImportScope) -> Self {
        let feature_type = landmark.feature_type;
        let feature_point = normalize_longitude(landmark.feature_point);
        let tags = landmark.tags.iter();
        Self {
            id: scope.format_id(landmark.id),
            name: &landmark.name,
            names: names::list_translations(&landmark.tags).collect(),
            category: feature_type.category,
            feature_type: feature_type.label,
            kind: landmark.kind,
            lat: landmark.center.y,
            lon: landmark.center.x,
            feature_lat: feature_point.y,
            feature_lon: feature_point.x,
            height_m: landmark.height_m,
            estimated_height_m: landmark.estimate_height_m(),
            estimated_width_m: (landmark.footprint.is_none())
                .then_some(feature_type.typical_width_m),
            notability: landmark.compute_notability(),
            tags: tags.filter(|(key, _)| !key.starts_with("name:")).collect(),
            merged_ids: landmark
                .merged_ids
                .iter()
                .map(|&id| scope.format_id(id))
                .collect(),
            is_clipped: landmark.is_clipped,
        }
    }
}

async fn upsert_places(
    connection: &mut PgConnection,
    scope: &ImportScope,
    landmarks: &[&Landmark],
) -> Result<(), sqlx::Error> {
    let rows: Vec<PlaceRow> = landmarks.iter().map(|l| PlaceRow::new(l, scope)).collect();
    let geometries: Vec<Vec<u8>> = landmarks
        .iter()
        .map(|landmark| match &landmark.footprint {
            Some(footprint) => encode_geometry(&footprint.clone().into()),
            None => encode_geometry(&Geometry::Point(landmark.center.into())),
        })
        .collect();
    sqlx::query!(
        "INSERT INTO places (
             id, extract_id, name, names, category, feature_type, kind, lat, lon, feature_lat,
             feature_lon, geometry, height_m, estimated_height_m, estimated_width_m, notability,
             tags, merged_ids, is_clipped)
         SELECT id, $1, name, names, category, feature_type, kind, lat, lon, feature_lat,
                feature_lon, ST_GeomFromEWKB(unnest)::geography, height_m, estimated_height_m,
                estimated_width_m, notability, tags, merged_ids, is_clipped
         FROM ROWS FROM (jsonb_populate_recordset(NULL::places, $2), unnest($3::bytea[]))
         ON CONFLICT (id) DO UPDATE SET
             extract_id = excluded.extract_id, name = excluded.name, names = excluded.names,
             category = excluded.category, feature_type = excluded.feature_type,
             kind = excluded.kind, lat = excluded.lat, lon = excluded.lon,
             feature_lat = excluded.feature_lat, feature_lon = excluded.feature_lon,
             geometry = excluded.geometry, height_m = excluded.height_m,
             estimated_height_m = excluded.estimated_height_m,
             estimated_width_m = excluded.estimated_width_m, notability = excluded.notability,
             tags = excluded.tags, merged_ids = excluded.merged_ids,
             is_clipped = excluded.is_clipped, fetched_at = now()",
        scope.extract_id,
        sqlx::types::Json(rows) as _,
        &geometries,
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn encode_geometry(geometry: &Geometry) -> Vec<u8> {
    geometry
        .to_ewkb(CoordDimensions::xy(), Some(WGS84_SRID))
        .expect("encoding a point or polygon into memory cannot fail")
}
