//! Everything that an import derives from OpenStreetMap data without the database.

use rayon::prelude::*;
use rustc_hash::{FxHashMap, FxHashSet};

use super::buildings::{self, Building};
use super::{Landmark, candidates, hosts, merge};
use crate::coverage::{Cell, Tile};
use crate::osm::{Bounds, OsmData, normalize_longitude};

pub struct MapFeatures {
    pub landmarks: Vec<Landmark>,
    pub buildings: Vec<Building>,
    pub area: DataArea,
}

/// Where an extract has data.
pub struct DataArea {
    pub declared_bounds: Option<Bounds>,
    /// The declared bounds, or else those of the nodes.
    pub bounds: Option<Bounds>,
    pub cells: FxHashSet<Cell>,
}

impl From<Tile> for DataArea {
    fn from(tile: Tile) -> Self {
        Self {
            declared_bounds: Some(tile.get_bounds()),
            bounds: Some(tile.get_bounds()),
            cells: tile.list_cells().collect(),
        }
    }
}

pub fn extract_features(data: &OsmData) -> MapFeatures {
    let ((mut landmarks, parts), mut buildings) = rayon::join(
        || {
            let landmarks = merge::merge_duplicates(candidates::find_candidates(data));
            (landmarks, buildings::find_building_parts(data))
        },
        || buildings::find_buildings(data),
    );
    hosts::resolve_hosted_nodes(&mut landmarks, &buildings);
    hosts::apply_building_parts(&mut landmarks, &parts);
    share_landmark_ids(&landmarks, &mut buildings);
    let area = find_data_area(data, &landmarks, &buildings);
    MapFeatures {
        landmarks,
        buildings,
        area,
    }
}

/// A landmark's own footprint gets the landmark's id, so that it is not taken for an obstacle.
fn share_landmark_ids(landmarks: &[Landmark], buildings: &mut [Building]) {
    let landmark_ids: FxHashMap<_, _> = landmarks
        .iter()
        .filter_map(|landmark| Some((landmark.outline_id?, landmark.id)))
        .collect();
    for building in buildings {
        if let Some(&landmark_id) = landmark_ids.get(&building.id) {
            building.id = landmark_id;
        }
    }
}

/// Only streets, buildings and landmarks count as data. Ferry routes and borders run far beyond
/// an extract, and so does a way that crosses its declared bounds.
fn find_data_area(data: &OsmData, landmarks: &[Landmark], buildings: &[Building]) -> DataArea {
    let declared_bounds = data.bounds().filter(|bounds| !bounds.is_global());
    let street_points = data
        .ways()
        .par_iter()
        .filter(|way| way.tags.has("highway"))
        .flat_map_iter(|way| way.node_ids.iter())
        .filter_map(|&node_id| Some((node_id, data.find_position(node_id)?.to_coord())));
    let building_points = buildings
        .par_iter()
        .map(|building| (building.id.id, building.outline.exterior()[0]));
    let landmark_points = landmarks
        .par_iter()
        .map(|landmark| (landmark.id.id, landmark.center));
    let cells = street_points
        .chain(building_points)
        .chain(landmark_points)
        // An editor saves the bounds of its download, whatever the user then draws outside them.
        .filter(|&(id, coord)| {
            id < 0 || declared_bounds.is_none_or(|b| b.contains(normalize_longitude(coord)))
        })
        .fold(FxHashSet::default, |mut cells, (_, coord)| {
            cells.insert(Cell::containing(coord));
            cells
        })
        .flatten_iter()
        .collect();
    let node_bounds = || {
        let nodes = data.nodes().par_iter();
        nodes
            .map(|node| Bounds::from(node.position.to_coord()))
            .reduce_with(Bounds::union)
    };
    DataArea {
        declared_bounds,
        bounds: declared_bounds.or_else(node_bounds),
        cells,
    }
}
