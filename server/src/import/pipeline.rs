//! One import: derive the features, then write them in one transaction.

use std::path::{Path, PathBuf};
use std::sync::Arc;

use indicatif::ProgressBar;
use sqlx::PgPool;
use tokio::task::{JoinError, spawn_blocking};

use super::extracts::ExtractIdentity;
use super::features::{self, MapFeatures};
use super::{ImportSummary, extracts, store};
use crate::coverage::Tile;
use crate::osm::{self, OsmData, ReadError};
use crate::routing;

#[derive(Debug, thiserror::Error)]
pub enum ImportError {
    #[error("cannot read {}: {source}. The stored data is unchanged.", path.display())]
    Read { path: PathBuf, source: ReadError },
    #[error("the extract has no places, buildings or streets. The stored data is unchanged.")]
    Empty,
    #[error("cannot store the extract: {0}")]
    Database(#[from] sqlx::Error),
    #[error("cannot process the extract, which may be corrupt. The stored data is unchanged.")]
    Panic(#[from] JoinError),
}

#[derive(Debug, Clone, Copy)]
pub enum Origin {
    File,
    /// A tile is complete, so it is covered even where it is empty.
    OnDemand(Tile),
}

impl Origin {
    fn is_on_demand(self) -> bool {
        matches!(self, Self::OnDemand(_))
    }
}

/// `progress` counts the bytes read, and its message names the stage.
pub async fn import_file(
    pool: &PgPool,
    path: &Path,
    progress: &ProgressBar,
) -> Result<ImportSummary, ImportError> {
    progress.set_message("Reading");
    let data = spawn_blocking({
        let (path, progress) = (path.to_owned(), progress.clone());
        move || {
            osm::read_file(&path, &progress).map_err(|source| ImportError::Read { path, source })
        }
    })
    .await??;
    import_data(pool, data, Origin::File, progress).await
}

/// Readers see the old data until the commit, and a failure or a kill leaves it whole.
pub async fn import_data(
    pool: &PgPool,
    data: OsmData,
    origin: Origin,
    progress: &ProgressBar,
) -> Result<ImportSummary, ImportError> {
    progress.set_message("Finding places");
    let data = Arc::new(data);
    let MapFeatures {
        mut landmarks,
        buildings,
        mut area,
    } = spawn_blocking({
        let data = Arc::clone(&data);
        move || features::extract_features(&data)
    })
    .await?;
    if let Origin::OnDemand(tile) = origin {
        area = features::DataArea::from(tile);
    }
    let bounds = area
        .bounds
        .filter(|_| !area.cells.is_empty())
        .ok_or(ImportError::Empty)?;
    let mut summary = ImportSummary::new(&data, &landmarks, buildings.len(), &area.cells);

    let identity = ExtractIdentity {
        is_on_demand: origin.is_on_demand(),
        bounds,
        declared_bounds: area.declared_bounds,
        cells: area.cells,
        places: landmarks.iter().map(|l| (l.id, l.name.clone())).collect(),
        has_negative_ids: !origin.is_on_demand() && data.has_negative_ids(),
    };

    progress.set_message("Writing");
    // The walking network is built while PostgreSQL indexes the buildings.
    let walking_network = spawn_blocking(move || {
        let walk_elements = routing::extract_walk_elements(&data);
        drop(data);
        routing::assign_feature_points(&mut landmarks, &walk_elements);
        (landmarks, walk_elements)
    });

    let mut transaction = pool.begin().await?;
    // The row lock makes concurrent imports run one after another.
    sqlx::query!("UPDATE dataset_version SET version = version + 1")
        .execute(&mut *transaction)
        .await?;
    let scope = extracts::register_extract(&mut transaction, &identity).await?;
    store::store_buildings(&mut transaction, &scope, buildings).await?;
    let (landmarks, walk_elements) = walking_network.await?;
    summary.place_counts = store::store_places(&mut transaction, &scope, &landmarks).await?;
    routing::store_walk_elements(&mut transaction, &scope, walk_elements).await?;
    transaction.commit().await?;
    Ok(summary)
}
