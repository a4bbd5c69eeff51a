//! A classified map object on its way to the `places` table.

use geo::Coord;

use crate::osm::{ElementId, Shape, Tags};

#[derive(Debug, Clone)]
pub struct Landmark {
    pub id: ElementId,
    pub tags: Tags,
    /// As mapped, before simplification.
    pub shape: Shape,
    pub is_clipped: bool,
    /// A point inside the footprint.
    pub center: Coord,
    /// Where walking guidance ends. Equal to `center` until the walking graph sets it.
    pub feature_point: Coord,
}

impl Landmark {
    /// Whether one walks on it, as on a square or in a park, and not up to it.
    pub fn is_open_ground(&self) -> bool {
        self.tags.has("leisure") || self.tags.has("place")
    }

    pub fn is_pier(&self) -> bool {
        self.tags.has_value("man_made", &["pier"])
    }
}
