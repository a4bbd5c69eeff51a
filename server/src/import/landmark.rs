//! A classified map object on its way to the `places` table.

use geo::{Coord, MultiPolygon};

use super::feature_type::{self as types, FeatureType, Form};
use super::footprint::{self, Footprint};
use super::{classify, names};
use crate::osm::{Assembled, ElementId, Shape, Tags};
use crate::places::model::{PlaceCategory, PlaceKind};

/// From this size, a memorial or a site without a building is grounds that one walks in.
const MIN_GROUNDS_AREA_M2: f64 = 2500.0;
/// The share of its elevation by which a peak is taken to rise above its surroundings.
const PEAK_RELIEF_RATIO: f64 = 0.25;
const MAX_TRANSLATION_SCORE: usize = 30;

#[derive(Debug, Clone)]
pub struct Landmark {
    pub id: ElementId,
    pub name: String,
    pub feature_type: FeatureType,
    pub kind: PlaceKind,
    pub tags: Tags,
    /// As mapped, before simplification.
    pub shape: Shape,
    pub is_clipped: bool,
    /// Simplified and valid, the largest polygon first. A line has a thin one.
    pub footprint: Option<MultiPolygon>,
    pub area_m2: f64,
    /// A point inside the footprint.
    pub center: Coord,
    /// Where walking guidance ends. Equal to `center` until the walking graph sets it.
    pub feature_point: Coord,
    pub height_m: Option<f64>,
    /// The building whose outline this landmark uses, if that is another element.
    pub outline_id: Option<ElementId>,
    /// The duplicates that this landmark stands for.
    pub merged_ids: Vec<ElementId>,
}

impl Landmark {
    pub(super) fn new(
        id: ElementId,
        name: String,
        feature_type: FeatureType,
        tags: Tags,
        shape: Assembled<Shape>,
    ) -> Self {
        let footprint = footprint::build_footprint(&shape.geometry, feature_type.typical_width_m);
        Self {
            id,
            name,
            feature_type,
            kind: classify_kind(feature_type, &tags, &shape.geometry, &footprint),
            height_m: tags.get_height_m(),
            tags,
            shape: shape.geometry,
            is_clipped: shape.is_clipped,
            footprint: footprint.polygons,
            area_m2: footprint.area_m2,
            center: footprint.center,
            feature_point: footprint.center,
            outline_id: None,
            merged_ids: Vec::new(),
        }
    }

    pub(super) fn set_shape(&mut self, shape: Shape) {
        let footprint = footprint::build_footprint(&shape, self.feature_type.typical_width_m);
        self.shape = shape;
        self.footprint = footprint.polygons;
        self.area_m2 = footprint.area_m2;
        self.center = footprint.center;
        self.feature_point = footprint.center;
    }

    /// Whether one walks on it, as on a square or in a park, and not up to it.
    pub fn is_open_ground(&self) -> bool {
        let is_water = [types::LAKE, types::POOL].contains(&self.feature_type);
        self.kind == PlaceKind::Area
            && self.feature_type.category != PlaceCategory::Fort
            && !is_water
    }

    pub fn is_pier(&self) -> bool {
        self.feature_type == types::PIER
    }

    pub(super) fn is_node(&self) -> bool {
        matches!(self.shape, Shape::Point(_))
    }

    pub(super) fn estimate_height_m(&self) -> Option<f64> {
        if self.kind == PlaceKind::Area && self.feature_type.is_generic() {
            return None;
        }
        if self.feature_type == types::PEAK
            && let Some(elevation_m) = self.tags.get_elevation_m()
        {
            return Some((elevation_m * PEAK_RELIEF_RATIO).round());
        }
        // A monument that is a building, such as a mausoleum, is at least as tall as one.
        let is_roofed_monument =
            self.feature_type.category == PlaceCategory::Monument && self.tags.has("building");
        let typical_height_m = if is_roofed_monument && self.area_m2 > 100.0 {
            types::BUILDING.typical_height_m
        } else {
            self.feature_type.typical_height_m
        };
        // The levels of a church or a tower say little about its height.
        match (self.tags.estimate_height_from_levels_m(), typical_height_m) {
            (Some(levels_m), Some(typical_m)) if !self.feature_type.is_generic() => {
                Some(levels_m.max(typical_m))
            }
            (levels_m, typical_m) => levels_m.or(typical_m),
        }
    }

    /// From 0 to 100. The number of translated names is the best sign of fame that a map has.
    pub(super) fn compute_notability(&self) -> i32 {
        let is_main_category = matches!(
            self.feature_type.category,
            PlaceCategory::Fort | PlaceCategory::Lighthouse
        );
        let signals = [
            (classify::is_notable(&self.tags), 20),
            (self.tags.has("wikipedia"), 15),
            (
                self.tags.has("tourism") && !self.tags.has_value("tourism", &["hotel", "artwork"]),
                15,
            ),
            (self.tags.has("historic") || self.tags.has("heritage"), 10),
            (
                is_main_category || self.feature_type == types::CATHEDRAL,
                10,
            ),
        ];
        let translation_score =
            (names::list_translations(&self.tags).count() * 3).min(MAX_TRANSLATION_SCORE);
        let signal_score: usize = signals
            .iter()
            .filter_map(|&(is_present, score)| is_present.then_some(score))
            .sum();
        i32::try_from(signal_score + translation_score).unwrap_or(i32::MAX)
    }
}

fn classify_kind(
    feature_type: FeatureType,
    tags: &Tags,
    shape: &Shape,
    footprint: &Footprint,
) -> PlaceKind {
    let is_unbuilt_area = matches!(shape, Shape::Area(_))
        && !tags.has("building")
        && !tags.has("building:part")
        && feature_type.form == Form::Solid
        && feature_type != types::FOUNTAIN
        && feature_type.category != PlaceCategory::Building;
    let is_grounds = [types::FORT, types::CASTLE].contains(&feature_type)
        || tags.has("leisure")
        || footprint.area_m2 >= MIN_GROUNDS_AREA_M2;
    if feature_type.form == Form::Ground || (is_unbuilt_area && is_grounds) {
        PlaceKind::Area
    } else {
        PlaceKind::Point
    }
}
