//! The footprints that block a line of sight.

use geo::{MapCoords, Polygon, Simplify};
use rayon::prelude::*;

use super::footprint::SIMPLIFICATION_TOLERANCE_M;
use crate::osm::{Assembled, ElementId, ElementType, OsmData, Tags};
use crate::projection::Projection;

#[derive(Debug, Clone)]
pub struct Building {
    pub id: ElementId,
    /// Longitudes are continuous, as in a [`crate::osm::Shape`].
    pub outline: Polygon,
    /// Mapped, or else derived from the number of levels.
    pub height_m: Option<f64>,
    pub is_clipped: bool,
}

pub fn find_buildings(data: &OsmData) -> Vec<Building> {
    find_outlines(data, blocks_view)
}

/// The separately mapped volumes of buildings, where they have a mapped height.
pub fn find_building_parts(data: &OsmData) -> Vec<Building> {
    find_outlines(data, |tags| {
        tags.has("building:part") && tags.get_height_m().is_some()
    })
}

fn find_outlines(data: &OsmData, is_included: impl Fn(&Tags) -> bool + Sync) -> Vec<Building> {
    let ways = data
        .ways()
        .par_iter()
        .filter(|way| is_included(&way.tags))
        .filter_map(|way| {
            let id = ElementId::new(ElementType::Way, way.id);
            Some(build_building(id, &way.tags, data.assemble_polygon(way)?))
        });
    let relations = data
        .relations()
        .par_iter()
        .filter(|relation| {
            relation.tags.has_value("type", &["multipolygon"]) && is_included(&relation.tags)
        })
        .filter_map(|relation| {
            let id = ElementId::new(ElementType::Relation, relation.id);
            let polygons = data.assemble_multipolygon(relation)?;
            let largest = polygons.map(|mut polygons| polygons.0.swap_remove(0));
            Some(build_building(id, &relation.tags, largest))
        });
    ways.chain(relations).collect()
}

/// One can see under a roof, and over what lies underground.
fn blocks_view(tags: &Tags) -> bool {
    tags.has("building")
        && !tags.has_value("building", &["roof", "carport"])
        && !tags.has_value("location", &["underground"])
        && !tags.has_value("parking", &["underground"])
}

fn build_building(id: ElementId, tags: &Tags, polygon: Assembled<Polygon>) -> Building {
    Building {
        id,
        outline: polygon.geometry,
        height_m: tags
            .get_height_m()
            .or_else(|| tags.estimate_height_from_levels_m()),
        is_clipped: polygon.is_clipped,
    }
}

impl Building {
    /// The outer ring, simplified, with longitudes in [-180°, 180°].
    pub fn simplify_outline(&self) -> Polygon {
        let exterior = self.outline.exterior();
        let projection = Projection::new(exterior[0]);
        let ring = Polygon::new(exterior.map_coords(|c| projection.project(c)), Vec::new());
        ring.simplify(SIMPLIFICATION_TOLERANCE_M)
            .map_coords(|coord| projection.unproject(coord))
    }
}
