//! The places in a circle.

use chrono::{DateTime, SubsecRound, Utc};
use geo::Polygon;
use serde::Deserialize;
use sqlx::{PgPool, types::Json};

use super::{
    circle::Circle,
    model::{Place, PlaceCategory, PlaceKind, PlaceSummary},
    rings::{FINE_DECIMAL_COUNT, convert_polygon, decode_polygons, round_coordinate},
};
use crate::{
    coordinate::{Coordinate, LatLon},
    language::Language,
    sources::{
        map_record::{self, MapFeature, PlaceTags},
        model::{SourceProvider, format_source_id},
    },
};

pub struct PlaceRow {
    id: String,
    name: String,
    translated_name: Option<String>,
    category: PlaceCategory,
    feature_type: String,
    kind: PlaceKind,
    lat: f64,
    lon: f64,
    feature_lat: f64,
    feature_lon: f64,
    geometry: Vec<u8>,
    height_m: Option<f32>,
    estimated_height_m: Option<f32>,
    estimated_width_m: Option<f32>,
    notability: i32,
    tags: Json<PlaceTags>,
    fetched_at: DateTime<Utc>,
    summaries: Option<Json<Vec<StoredSummary>>>,
}

#[derive(Deserialize)]
struct StoredSummary {
    title: String,
    #[serde(flatten)]
    summary: PlaceSummary,
}

/// Fetches the places in the circle's bounding box, with one query and so from one snapshot.
/// `ST_DWithin` on geography would double the query's time. The subquery keeps a generic plan
/// from parsing the polygon again for each row.
pub async fn fetch_rows(
    pool: &PgPool,
    circle: Circle,
    language: &Language,
) -> Result<Vec<PlaceRow>, sqlx::Error> {
    let [specific_name_key, name_key] = language.list_name_keys();
    sqlx::query_as!(
        PlaceRow,
        r#"SELECT id, name, coalesce(names ->> $2, names ->> $3) AS translated_name,
                  category AS "category: _", feature_type, kind AS "kind: _",
                  lat, lon, feature_lat, feature_lon, ST_AsBinary(geometry) AS "geometry!",
                  height_m::real, estimated_height_m::real, estimated_width_m::real,
                  notability, tags AS "tags: _", fetched_at,
                  (SELECT json_agg(json_build_object(
                       'title', title, 'text', summary, 'provider', provider, 'url', url,
                       'license', license, 'licenseUrl', license_url, 'language', language))
                   FROM select_source_records(id, $4)) AS "summaries: _"
           FROM places
           WHERE geometry && (SELECT ST_GeogFromText($1))"#,
        circle.format_enclosing_polygon(),
        specific_name_key,
        name_key,
        language.code,
    )
    .fetch_all(pool)
    .await
}

/// Keeps the rows that intersect the circle, the most notable first.
pub fn build_places(mut rows: Vec<PlaceRow>, circle: Circle) -> Result<Vec<Place>, sqlx::Error> {
    rows.sort_unstable_by(|left, right| {
        (right.notability, &left.id).cmp(&(left.notability, &right.id))
    });
    let mut places = Vec::with_capacity(rows.len());
    for row in rows {
        let polygons = decode_polygons(&row.geometry)?;
        if circle.contains_point(Coordinate {
            lat: row.lat,
            lon: row.lon,
        }) || polygons
            .iter()
            .any(|polygon| circle.intersects_polygon(polygon))
        {
            places.push(build_place(row, &polygons));
        }
    }
    Ok(places)
}

fn build_place(mut row: PlaceRow, polygons: &[Polygon]) -> Place {
    let mut stored = row
        .summaries
        .take()
        .map(|summaries| summaries.0)
        .unwrap_or_default();
    stored.sort_by_key(|stored| stored.summary.provider);
    if let Some(best) = stored
        .first()
        .filter(|_| map_record::is_unnamed(&row.name, &row.tags))
    {
        row.name.clone_from(&best.title);
    }
    let (summary, source_ids) = select_summary(&row, stored);
    let rings: Vec<Vec<LatLon>> = polygons.iter().flat_map(convert_polygon).collect();
    let (name, local_name) = match row.translated_name {
        Some(translated_name) if translated_name != row.name => (translated_name, Some(row.name)),
        _ => (row.name, None),
    };
    let Coordinate { lat, lon } = round_coordinate(
        Coordinate {
            lat: row.lat,
            lon: row.lon,
        },
        FINE_DECIMAL_COUNT,
    );
    Place {
        id: row.id,
        name,
        local_name,
        category: row.category,
        feature_type: row.feature_type,
        lat,
        lon,
        kind: row.kind,
        polygon: rings.first().cloned(),
        polygon_rings: (rings.len() > 1).then_some(rings),
        feature_point: round_coordinate(
            Coordinate {
                lat: row.feature_lat,
                lon: row.feature_lon,
            },
            FINE_DECIMAL_COUNT,
        ),
        height_m: row.height_m,
        estimated_height_m: row.estimated_height_m,
        estimated_width_m: row.estimated_width_m,
        notability: row.notability,
        summary,
        source_ids,
        fetched_at: row.fetched_at.trunc_subsecs(0),
    }
}

/// Returns the best source's summary, and the ids of all sources in priority order.
fn select_summary(row: &PlaceRow, stored: Vec<StoredSummary>) -> (PlaceSummary, Vec<String>) {
    let mut summaries: Vec<PlaceSummary> =
        stored.into_iter().map(|stored| stored.summary).collect();
    if summaries
        .iter()
        .all(|summary| summary.provider != SourceProvider::MapProvider)
    {
        let feature = MapFeature {
            id: &row.id,
            name: row.translated_name.as_ref().unwrap_or(&row.name),
            feature_type: &row.feature_type,
            height_m: row.height_m,
            tags: &row.tags,
        };
        summaries.push(feature.compose_summary());
    }
    let source_ids = summaries
        .iter()
        .map(|summary| format_source_id(&row.id, summary.provider, &summary.language))
        .collect();
    (summaries.swap_remove(0), source_ids)
}
