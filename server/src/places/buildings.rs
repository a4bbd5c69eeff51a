//! The building footprints in a circle.

use sqlx::PgPool;

use super::{
    circle::Circle,
    model::Building,
    rings::{COARSE_DECIMAL_COUNT, convert_ring, decode_polygons},
};

pub struct BuildingRow {
    id: String,
    outline: Vec<u8>,
    height_m: Option<f32>,
}

/// Fetches the buildings in the circle's bounding box, with one query and so from one snapshot.
pub async fn fetch_rows(pool: &PgPool, circle: Circle) -> Result<Vec<BuildingRow>, sqlx::Error> {
    let bounds = circle.compute_bounds();
    // The second box is the first, a full turn away: it holds the part across the antimeridian.
    let turn = if circle.center.lon > 0.0 {
        -360.0
    } else {
        360.0
    };
    sqlx::query_as!(
        BuildingRow,
        r#"SELECT id, ST_AsBinary(outline) AS "outline!", height_m
           FROM buildings
           WHERE outline && ST_MakeEnvelope($1, $2, $3, $4, 4326)
              OR outline && ST_MakeEnvelope($1 + $5, $2, $3 + $5, $4, 4326)
           ORDER BY id"#,
        bounds.min().x,
        bounds.min().y,
        bounds.max().x,
        bounds.max().y,
        turn,
    )
    .fetch_all(pool)
    .await
}

/// Keeps the rows that intersect the circle.
pub fn build_buildings(
    rows: Vec<BuildingRow>,
    circle: Circle,
) -> Result<Vec<Building>, sqlx::Error> {
    let mut buildings = Vec::with_capacity(rows.len());
    for row in rows {
        let polygons = decode_polygons(&row.outline)?;
        if let Some(outline) = polygons
            .first()
            .filter(|outline| circle.intersects_polygon(outline))
        {
            let polygon = convert_ring(outline.exterior(), COARSE_DECIMAL_COUNT);
            buildings.push(Building {
                id: row.id,
                polygon,
                height_m: row.height_m,
            });
        }
    }
    Ok(buildings)
}
